import { gstr1Table } from '../invoices/gstr1';
import { type BookEntry, isNote, netOf } from '../invoices/month-book';
import type { MonthTotals } from '../invoices/month-totals';
import type { DocumentKind } from '../invoices/number';
import { type Amounts, taxAmounts } from '../invoices/tax';
import { groupBy } from '../lists';
import { formatDay } from '../time';

/** That of the offline tool whose output this follows. */
const VERSION = 'GST3.2.4';

const DOCUMENT_NATURES: Record<DocumentKind, number> = {
  invoice: 1,
  debit_note: 4,
  credit_note: 5,
};

/** The nearest double to a number of rupees prints as exactly those digits. */
const rupees = (paise: number): number => paise / 100;

export function gstr1Heading(gstin: string, month: string): object {
  return {
    gstin,
    fp: formatDay(`${month}-01`, 'MMYYYY'),
    version: VERSION,
    hash: 'hash',
  };
}

function taxesOf(
  { taxKind }: BookEntry,
  paiseOf: (amount: keyof Amounts) => number
): object {
  return taxKind === 'igst'
    ? { iamt: rupees(paiseOf('igstPaise')), csamt: 0 }
    : {
        camt: rupees(paiseOf('cgstPaise')),
        samt: rupees(paiseOf('sgstPaise')),
        csamt: 0,
      };
}

/** Under reverse charge the return states the tax that the recipient owes, which the invoice leaves out. */
function itemsOf(entry: BookEntry): object[] {
  const { subtotalPaise, treatment, taxRatePct } = entry;
  const taxed =
    treatment === 'reverse'
      ? taxAmounts(subtotalPaise, { ...entry, treatment: 'forward' })
      : entry;
  const taxes = taxesOf(entry, (amount) => taxed[amount]);
  return [
    { num: 1, itm_det: { txval: rupees(subtotalPaise), rt: taxRatePct, ...taxes } },
  ];
}

const dateOf = ({ issuedAt }: BookEntry): string => formatDay(issuedAt, 'DD-MM-YYYY');

const invoiceOf = (entry: BookEntry): object => ({
  inum: entry.number,
  idt: dateOf(entry),
  val: rupees(entry.totalPaise),
});

const noteOf = (entry: BookEntry): object => ({
  ntty: entry.kind === 'debit_note' ? 'D' : 'C',
  nt_num: entry.number,
  nt_dt: dateOf(entry),
  val: rupees(entry.totalPaise),
});

const registeredSupply = ({ placeOfSupply, treatment }: BookEntry): object => ({
  pos: placeOfSupply,
  rchrg: treatment === 'reverse' ? 'Y' : 'N',
  inv_typ: 'R',
});

/** A section that lists documents one by one. */
export interface Listing {
  /** Its documents are gathered in `list`, under each value of `key`. With none, they stand bare. */
  gathered?: { key: string; list: string; by: 'partyGstin' | 'placeOfSupply' };
  row(entry: BookEntry): object;
}

export const LISTINGS = {
  b2b: {
    gathered: { key: 'ctin', list: 'inv', by: 'partyGstin' },
    row: (entry) => ({
      ...invoiceOf(entry),
      ...registeredSupply(entry),
      itms: itemsOf(entry),
    }),
  },
  b2cl: {
    gathered: { key: 'pos', list: 'inv', by: 'placeOfSupply' },
    row: (entry) => ({ ...invoiceOf(entry), itms: itemsOf(entry) }),
  },
  cdnr: {
    gathered: { key: 'ctin', list: 'nt', by: 'partyGstin' },
    row: (entry) => ({
      ...noteOf(entry),
      ...registeredSupply(entry),
      itms: itemsOf(entry),
    }),
  },
  cdnur: {
    row: (entry) => ({
      typ: 'B2CL',
      ...noteOf(entry),
      pos: entry.placeOfSupply,
      itms: itemsOf(entry),
    }),
  },
} satisfies Record<string, Listing>;
export type ListingName = keyof typeof LISTINGS;

export function listingOf(entry: BookEntry): ListingName | undefined {
  const table = gstr1Table(entry);
  if (table === 'b2b') return isNote(entry) ? 'cdnr' : 'b2b';
  if (table === 'b2cl') return isNote(entry) ? 'cdnur' : 'b2cl';
  return undefined;
}

type Net = (amount: keyof Amounts) => number;

function summed(
  entries: readonly BookEntry[],
  keyOf: (entry: BookEntry) => string,
  row: (first: BookEntry, net: Net, num: number) => object
): object[] {
  return [...groupBy(entries, keyOf).values()].map((group, index) =>
    row(group[0] as BookEntry, (amount) => netOf(group, amount), index + 1)
  );
}

function hsnRows(entries: readonly BookEntry[]): object[] {
  return summed(
    entries,
    ({ sac, taxRatePct }) => `${sac} ${taxRatePct}`,
    ({ sac, taxRatePct }, net, num) => ({
      num,
      hsn_sc: sac,
      desc: 'Transport of goods by road',
      uqc: 'NA',
      qty: 0,
      rt: taxRatePct,
      txval: rupees(net('subtotalPaise')),
      iamt: rupees(net('igstPaise')),
      camt: rupees(net('cgstPaise')),
      samt: rupees(net('sgstPaise')),
      csamt: 0,
    })
  );
}

const exemptKind = ({ taxKind, partyGstin }: BookEntry): string =>
  (taxKind === 'igst' ? 'INTR' : 'INTRA') + (partyGstin ? 'B2B' : 'B2C');

/** The sections that add documents up. One with nothing to report is undefined, and so left out. */
export function gstr1Summaries({ sums, runs }: MonthTotals): object {
  const ifAny = <T>(rows: T[]): T[] | undefined => (rows.length > 0 ? rows : undefined);
  const b2cs = summed(
    sums.filter((entry) => gstr1Table(entry) === 'b2cs'),
    ({ placeOfSupply, taxRatePct, taxKind }) =>
      `${placeOfSupply} ${taxRatePct} ${taxKind}`,
    (first, net) => ({
      sply_ty: first.taxKind === 'igst' ? 'INTER' : 'INTRA',
      typ: 'OE',
      pos: first.placeOfSupply,
      rt: first.taxRatePct,
      txval: rupees(net('subtotalPaise')),
      ...taxesOf(first, net),
    })
  );
  const exempt = summed(
    sums.filter((entry) => gstr1Table(entry) === 'exemp'),
    exemptKind,
    (first, net) => ({
      sply_ty: exemptKind(first),
      nil_amt: 0,
      expt_amt: rupees(net('subtotalPaise')),
      ngsup_amt: 0,
    })
  );
  const issued = [...groupBy(runs, ({ kind }) => kind)].map(([kind, own]) => ({
    doc_num: DOCUMENT_NATURES[kind],
    docs: own.map(({ from, to, count, cancelled }, index) => ({
      num: index + 1,
      from,
      to,
      totnum: count,
      cancel: cancelled,
      net_issue: count - cancelled,
    })),
  }));
  return {
    b2cs: ifAny(b2cs),
    nil: ifAny(exempt) && { inv: exempt },
    hsn: ifAny(sums) && {
      hsn_b2b: ifAny(hsnRows(sums.filter(({ partyGstin }) => partyGstin))),
      hsn_b2c: ifAny(hsnRows(sums.filter(({ partyGstin }) => !partyGstin))),
    },
    doc_issue: ifAny(issued) && { doc_det: issued },
  };
}
