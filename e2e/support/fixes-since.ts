/**
 * Answers that differ from a fixture's on purpose. Each pattern matches the lines that the test
 * prints, such as `admin /trips/{ended}.collectedPaise: 100 → 0`. Keep it as narrow as the fix.
 */
export const FIXES: { why: string; lines: RegExp }[] = [
  {
    why: 'An invoice that was paid from an opening credit, since cleared, is owed again',
    lines:
      /\{(paidFromClearedCredit(Goods)?|OpeningCreditCleared)\}|^admin \/invoices\?limit=200\.items\.11\.(status|paidPaise|balancePaise):|^admin \/exports\/invoices\.18\.(Status|Settled|Balance):/,
  },
  {
    why: 'Its ₹1,050 is not yet due, and no longer ages as the opening balance',
    lines:
      /overduePaise: 2989154 → 2884154$|notDuePaise: 1452978 → 1557978$|over90Paise: 1230000 → 1125000$|status=unpaid\.items\.length: 11 → 12$/,
  },
  {
    why: 'Ageing also lists the parties who have only advances',
    lines: /^admin \/ageing\?limit=200\.items\.length: 15 → 17$/,
  },
  {
    why: "A reversed receipt leaves its trip's cash",
    lines: /\/trips\/\{ended\}\.consignments\.1\.collectedPaise: 1050000 → 0$/,
  },
  {
    why: 'An invoice that credit notes alone have settled says so',
    lines:
      /^admin \/exports\/invoices\.(2|20)\.Status: "(Part paid|Paid)" → "(Part credited|Credited)"$/,
  },
];
