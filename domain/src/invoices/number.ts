/** Rule 46 allows a number no more than this. */
const MAX_LENGTH = 16;

export const MAX_SEQUENCE = 9_999_999;

/** `2026-27`. */
export function financialYearLabel(year: number): string {
  return `${year}-${String(year + 1).slice(2)}`;
}

/** `INV/26-27/00001`. Where a long series would not fit, the year is written shorter. */
export function documentNumber(prefix: string, year: number, sequence: number): string {
  const years = financialYearLabel(year).slice(2);
  const numbered = (period: string): string =>
    `${prefix}/${period}/${String(sequence).padStart(5, '0')}`;
  return (
    [years, years.replace('-', '')]
      .map(numbered)
      .find(({ length }) => length <= MAX_LENGTH) ?? numbered(years.slice(0, 2))
  );
}

export const NOTE_KINDS = ['credit_note', 'debit_note'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export const DOCUMENT_KINDS = ['invoice', ...NOTE_KINDS] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const NOTE_TITLES: Record<NoteKind, string> = {
  credit_note: 'Credit Note',
  debit_note: 'Debit Note',
};

export interface Series {
  /** '' for the company's own GSTIN. */
  branchGstin: string;
  invoicePrefix: string;
}

/** No two documents of a company share a number, whatever their kind or GSTIN. */
export function prefixOf(
  { branchGstin, invoicePrefix }: Series,
  kind: DocumentKind
): string {
  if (kind === 'invoice') return invoicePrefix;
  const isCredit = kind === 'credit_note';
  if (branchGstin) return invoicePrefix + (isCredit ? 'C' : 'D');
  const [usual, other] = isCredit ? ['CN', 'CRN'] : ['DN', 'DBN'];
  return invoicePrefix === usual ? other : usual;
}
