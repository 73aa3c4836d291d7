import type { CsvColumn } from '../csv/write';
import { gstinLooksMistyped } from '../india/gstin';
import { plainRupees } from '../money';
import { financialYear } from '../time';
import { countOf } from '../words';
import { gstr1Sheets, hasRefusedRecipient } from './gstr1';
import {
  type BookEntry,
  dateCell,
  isNote,
  netOf,
  placeCell,
  type Sheet,
  signed,
} from './month-book';
import {
  type Filing,
  MONTH_FILES,
  type MonthFile,
  type MonthSummary,
} from './month-end-calls';
import { type DocumentKind, NOTE_TITLES } from './number';
import { type Amounts, isGstSlab } from './tax';
import { invoiceTitle, TREATMENT_LABELS } from './tax-wording';

const NAMED_IN_A_WARNING = 5;

const money = (heading: string, amount: keyof Amounts): CsvColumn<BookEntry> => [
  heading,
  (entry) => plainRupees(signed(entry, amount)),
];

/** A credit note lowers tax only until 30 November after its invoice's financial year. */
function isLateCredit({ kind, issuedAt, invoiceIssuedAt }: BookEntry): boolean {
  return (
    kind === 'credit_note' && issuedAt > `${financialYear(invoiceIssuedAt) + 1}-11-30`
  );
}

const REGISTER: CsvColumn<BookEntry>[] = [
  ['Date', dateCell],
  ['Number', (entry) => entry.number],
  [
    'Document',
    ({ kind, treatment }) =>
      kind === 'invoice' ? invoiceTitle(treatment) : NOTE_TITLES[kind],
  ],
  ['Status', (entry) => (entry.isVoid ? 'Void' : 'Issued')],
  ['Against invoice', (entry) => (isNote(entry) ? entry.invoiceNumber : '')],
  ['Party', (entry) => entry.partyName],
  ['GSTIN', (entry) => entry.partyGstin],
  ['Place of supply', placeCell],
  ['Treatment', (entry) => TREATMENT_LABELS[entry.treatment]],
  ['SAC', (entry) => entry.sac],
  ['Rate', (entry) => entry.taxRatePct],
  money('Taxable value', 'subtotalPaise'),
  money('CGST', 'cgstPaise'),
  money('SGST/UTGST', 'sgstPaise'),
  money('IGST', 'igstPaise'),
  money('Round off', 'roundOffPaise'),
  money('Total', 'totalPaise'),
];

export function monthSheet(entries: readonly BookEntry[], file: MonthFile): Sheet {
  if (file !== 'register') return gstr1Sheets(entries)[file]();
  return {
    headings: REGISTER.map(([heading]) => heading),
    rows: entries.map((entry) => REGISTER.map(([, cell]) => cell(entry))),
  };
}

function warning(entries: readonly BookEntry[], problem: string): string[] {
  if (entries.length === 0) return [];
  const named = entries.slice(0, NAMED_IN_A_WARNING).map(({ number }) => number);
  const more = entries.length - named.length;
  return [
    `${problem}: ${named.join(', ')}${more > 0 ? ` and ${countOf(more, 'other')}` : ''}.`,
  ];
}

export function summariseMonth(
  entries: readonly BookEntry[]
): Omit<MonthSummary, keyof Filing> {
  const standing = entries.filter(({ isVoid }) => !isVoid);
  const sheets = gstr1Sheets(entries);
  const count = (wanted: DocumentKind): number =>
    standing.filter(({ kind }) => kind === wanted).length;
  return {
    invoiceCount: count('invoice'),
    voidCount: entries.length - standing.length,
    creditNoteCount: count('credit_note'),
    debitNoteCount: count('debit_note'),
    subtotalPaise: netOf(entries, 'subtotalPaise'),
    cgstPaise: netOf(entries, 'cgstPaise'),
    sgstPaise: netOf(entries, 'sgstPaise'),
    igstPaise: netOf(entries, 'igstPaise'),
    roundOffPaise: netOf(entries, 'roundOffPaise'),
    taxPaise: netOf(entries, 'taxPaise'),
    totalPaise: netOf(entries, 'totalPaise'),
    files: MONTH_FILES.map((file) => ({
      file,
      rowCount: file === 'register' ? entries.length : sheets[file]().rows.length,
    })),
    warnings: [
      ...warning(
        standing.filter(isLateCredit),
        'These come after 30 November following their invoice’s financial year, so they may not lower your tax'
      ),
      ...warning(
        standing.filter(
          ({ treatment, partyGstin }) => treatment === 'reverse' && !partyGstin
        ),
        'GSTR-1 has no table for reverse charge to a party with no GSTIN, so these are only in the sales register'
      ),
      ...warning(
        standing.filter(hasRefusedRecipient),
        'GSTR-1 takes neither your own GSTIN nor a tax collector’s as the recipient, so these are only in the sales register'
      ),
      ...warning(
        standing.filter(({ taxRatePct }) => !isGstSlab(taxRatePct)),
        'The rate on these is not a GST slab, so the offline tool will refuse them'
      ),
      ...warning(
        standing.filter(({ partyGstin }) => gstinLooksMistyped(partyGstin ?? '')),
        "The party's GSTIN looks mistyped on these, so the GST portal may refuse them"
      ),
    ],
  };
}
