import { expect, test } from 'vitest';
import { creditNotePrefix, documentNumber, MAX_SEQUENCE } from './number';

test.each([
  ['INV', 2026, 1, 'INV/26-27/00001'],
  ['INV', 2099, 100_000, 'INV/99-00/100000'],
  ['SRLP', 2026, 99_999, 'SRLP/26-27/99999'],
  ['SRLP', 2026, 100_000, 'SRLP/2627/100000'],
  ['SRLP', 2026, MAX_SEQUENCE, 'SRLP/26/9999999'],
])(
  '%s in %i at %i stays within 16 characters as %s',
  (prefix, year, sequence, number) => {
    expect(documentNumber(prefix, year, sequence)).toBe(number);
  }
);

test("credit notes never take the invoices' prefix", () => {
  expect(['INV', 'CN'].map(creditNotePrefix)).toEqual(['CN', 'CRN']);
});
