import type { CustomField } from '../company/custom-fields';
import { csvFile } from '../csv/write';
import { bookingColumns } from './booking-columns';
import type { ImportKind } from './calls';
import type { Column } from './columns';
import { PARTY_COLUMNS } from './party-columns';
import { RATE_COLUMNS } from './rate-columns';

export function importColumns(
  kind: ImportKind,
  customFields: readonly CustomField[]
): Column[] {
  const bookings = bookingColumns(customFields);
  return Object.values<Column>(
    { parties: PARTY_COLUMNS, bookings, rates: RATE_COLUMNS }[kind]
  );
}

/** The usual headings over one row to write over. */
export function importTemplate(
  kind: ImportKind,
  customFields: readonly CustomField[]
): string {
  const usual = importColumns(kind, customFields).filter(
    ({ example }) => example !== undefined
  );
  return csvFile(
    usual.map(({ heading, example }) => [heading, () => example]),
    [null]
  );
}
