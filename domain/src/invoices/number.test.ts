import { expect, test } from 'vitest';
import { DOCUMENT_KINDS, documentNumber, MAX_SEQUENCE, prefixOf } from './number';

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
  const prefixes = (invoicePrefix, branchGstin = '') =>
    DOCUMENT_KINDS.map((kind) => prefixOf({ invoicePrefix, branchGstin }, kind));
  expect(prefixes('INV')).toEqual(['INV', 'CN', 'DN']);
  expect(prefixes('CN')).toEqual(['CN', 'CRN', 'DN']);
  expect(prefixes('DN')).toEqual(['DN', 'CN', 'DBN']);
  expect(prefixes('SURT', '24ZZZFG8008HAZO')).toEqual(['SURT', 'SURTC', 'SURTD']);
  expect(documentNumber('SURTC', 2026, MAX_SEQUENCE)).toHaveLength(16);
});
