import type { ImportKind } from '@lorrybook/domain/transfer/calls';
import { countOf } from '@lorrybook/domain/words';

const ONE: Record<ImportKind, string> = {
  parties: 'party',
  bookings: 'booking',
  rates: 'rate',
};

export function countOfKind(kind: ImportKind, count: number): string {
  return countOf(count, ONE[kind], kind);
}
