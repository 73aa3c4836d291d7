import type { ImportKind } from '@lorrybook/domain/transfer/calls';
import { countOf } from '@lorrybook/domain/words';

export function countOfKind(kind: ImportKind, count: number): string {
  return countOf(count, kind === 'parties' ? 'party' : 'booking', kind);
}
