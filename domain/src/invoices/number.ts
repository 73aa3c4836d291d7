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

/** Credit notes never share a number with an invoice. */
export function creditNotePrefix(invoicePrefix: string): string {
  return invoicePrefix === 'CN' ? 'CRN' : 'CN';
}
