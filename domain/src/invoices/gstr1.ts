import type { CsvCell } from '../csv/write';
import { groupBy } from '../lists';
import { plainRupees } from '../money';
import { recipientObstacle } from './eligibility';
import {
  type BookEntry,
  dateCell,
  extendRuns,
  isNote,
  type NumberRun,
  netOf,
  placeCell,
  type Sheet,
} from './month-book';
import type { MonthFile } from './month-end-calls';
import { NOTE_TITLES } from './number';
import type { Amounts } from './tax';

const B2CL_ABOVE_PAISE = 10_000_000;

type Table = 'b2b' | 'b2cl' | 'b2cs' | 'exemp';

/** The name is optional, and the tool refuses a row whose name is any longer or holds other characters. */
const ACCEPTED_NAME = /^(?:(?![:"<>[\]\\^`{|}])[ -~]){1,99}$/;

export function hasRefusedRecipient({
  partyName,
  partyGstin,
  filerGstin,
}: BookEntry): boolean {
  return (
    recipientObstacle({ name: partyName, gstin: partyGstin }, { gstin: filerGstin }) !==
    undefined
  );
}

/** Where an invoice is reported. A note follows its invoice. */
export function gstr1Table(entry: BookEntry): Table | null {
  if (entry.isVoid || entry.totalPaise === 0 || hasRefusedRecipient(entry)) return null;
  if (entry.treatment === 'exempt') return 'exemp';
  if (entry.partyGstin) return 'b2b';
  // The b2c tables have no reverse charge column, so there it would become our own tax.
  if (entry.treatment === 'reverse') return null;
  return entry.taxKind === 'igst' && entry.invoiceTotalPaise > B2CL_ABOVE_PAISE
    ? 'b2cl'
    : 'b2cs';
}

/** One row's entries: a single document, or all that the row adds up. */
type Group = [BookEntry, ...BookEntry[]];
type Cell = CsvCell | ((first: BookEntry, group: Group) => CsvCell);

/** The offline tool finds each column by its exact heading, so none may be tidied. */
function sheet(groups: Iterable<BookEntry[]>, columns: Record<string, Cell>): Sheet {
  const cells = Object.values(columns);
  return {
    headings: Object.keys(columns),
    rows: ([...groups] as Group[]).map((group) =>
      cells.map((cell) => (typeof cell === 'function' ? cell(group[0], group) : cell))
    ),
  };
}

const own =
  (amount: keyof Amounts): Cell =>
  (entry) =>
    plainRupees(entry[amount]);
const net =
  (amount: keyof Amounts): Cell =>
  (_, group) =>
    plainRupees(netOf(group, amount));

const number: Cell = (entry) => entry.number;
const rate: Cell = (entry) => entry.taxRatePct;
const reverseCharge: Cell = ({ treatment }) => (treatment === 'reverse' ? 'Y' : 'N');

const RECIPIENT: Record<string, Cell> = {
  'GSTIN/UIN of Recipient': (entry) => entry.partyGstin,
  'Receiver Name': ({ partyName }) => (ACCEPTED_NAME.test(partyName) ? partyName : ''),
};
const INVOICE = {
  'Invoice Number': number,
  'Invoice date': dateCell,
  'Invoice Value': own('totalPaise'),
  'Place Of Supply': placeCell,
};
const NOTE = {
  'Note Number': number,
  'Note Date': dateCell,
  'Note Type': ({ kind }: BookEntry) => (kind === 'debit_note' ? 'D' : 'C'),
  'Place Of Supply': placeCell,
};
const TAXABLE = { Rate: rate, 'Taxable Value': own('subtotalPaise'), 'Cess Amount': 0 };
const NOTE_VALUE = {
  'Note Value': own('totalPaise'),
  'Applicable % of Tax Rate': '',
  ...TAXABLE,
};

function hsnSheet(entries: BookEntry[]): Sheet {
  return sheet(groupBy(entries, (entry) => `${entry.sac} ${entry.taxRatePct}`).values(), {
    HSN: (entry) => entry.sac,
    Description: 'Transport of goods by road',
    UQC: 'NA',
    'Total Quantity': 0,
    'Total Value': net('totalPaise'),
    Rate: rate,
    'Taxable Value': net('subtotalPaise'),
    'Integrated Tax Amount': net('igstPaise'),
    'Central Tax Amount': net('cgstPaise'),
    'State/UT Tax Amount': net('sgstPaise'),
    'Cess Amount': 0,
  });
}

function exemptKind({ taxKind, partyGstin }: BookEntry): string {
  const reach = taxKind === 'igst' ? 'Inter-State' : 'Intra-State';
  return `${reach} supplies to ${partyGstin ? 'registered' : 'unregistered'} persons`;
}

export function documentsSheet(runs: readonly NumberRun[]): Sheet {
  return {
    headings: [
      'Nature of Document',
      'Sr. No. From',
      'Sr. No. To',
      'Total Number',
      'Cancelled',
    ],
    rows: runs.map(({ kind, from, to, count, cancelled }) => [
      kind === 'invoice' ? 'Invoices for outward supply' : NOTE_TITLES[kind],
      from,
      to,
      count,
      cancelled,
    ]),
  };
}

/** `entries` are a month's invoices in number order, then its credit notes and its debit notes in theirs. */
export function gstr1Sheets(
  entries: readonly BookEntry[]
): Record<Exclude<MonthFile, 'register'>, () => Sheet> {
  const byTable = groupBy(entries, gstr1Table);
  const within = (table: Table): BookEntry[] => byTable.get(table) ?? [];
  const singly = (table: Table, wanted: 'invoice' | 'note'): BookEntry[][] =>
    within(table).flatMap((entry) =>
      isNote(entry) === (wanted === 'note') ? [[entry]] : []
    );
  const reported = entries.filter((entry) => gstr1Table(entry) !== null);
  return {
    b2b: () =>
      sheet(singly('b2b', 'invoice'), {
        ...RECIPIENT,
        ...INVOICE,
        'Reverse Charge': reverseCharge,
        'Applicable % of Tax Rate': '',
        'Invoice Type': 'Regular B2B',
        'E-Commerce GSTIN': '',
        ...TAXABLE,
      }),
    b2cl: () =>
      sheet(singly('b2cl', 'invoice'), {
        ...INVOICE,
        'Applicable % of Tax Rate': '',
        ...TAXABLE,
        'E-Commerce GSTIN': '',
      }),
    b2cs: () =>
      sheet(
        groupBy(
          within('b2cs'),
          (each) => `${each.placeOfSupply} ${each.taxRatePct}`
        ).values(),
        {
          Type: 'OE',
          'Place Of Supply': placeCell,
          Rate: rate,
          'Applicable % of Tax Rate': '',
          'Taxable Value': net('subtotalPaise'),
          'Cess Amount': 0,
          'E-Commerce GSTIN': '',
        }
      ),
    cdnr: () =>
      sheet(singly('b2b', 'note'), {
        ...RECIPIENT,
        ...NOTE,
        'Reverse Charge': reverseCharge,
        'Note Supply Type': 'Regular B2B',
        ...NOTE_VALUE,
      }),
    cdnur: () =>
      sheet(singly('b2cl', 'note'), { 'UR Type': 'B2CL', ...NOTE, ...NOTE_VALUE }),
    exemp: () =>
      sheet(groupBy(within('exemp'), exemptKind).values(), {
        Description: exemptKind,
        'Nil Rated Supplies': 0,
        'Exempted(other than nil rated/non GST supply)': net('subtotalPaise'),
        'Non-GST Supplies': 0,
      }),
    'hsn-b2b': () => hsnSheet(reported.filter((entry) => entry.partyGstin)),
    'hsn-b2c': () => hsnSheet(reported.filter((entry) => !entry.partyGstin)),
    docs: () => documentsSheet(extendRuns([], entries)),
  };
}
