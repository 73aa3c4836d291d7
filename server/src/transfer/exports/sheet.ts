import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import type { CsvColumn } from '@lorrybook/domain/csv/write';
import { stateName } from '@lorrybook/domain/india/states';
import { plainRupees } from '@lorrybook/domain/money';
import type { Work } from '../../db/work';

/** One kind of record as a file. */
export interface ExportSheet<T> {
  columns: CsvColumn<T>[];
  readPage(work: Work, query: PageQuery): Promise<Page<T>>;
}

export function rupeesColumn<T>(
  heading: string,
  paise: (record: T) => number
): CsvColumn<T> {
  return [heading, (record) => plainRupees(paise(record))];
}

export function stateColumn<T>(
  heading: string,
  code: (record: T) => string | null
): CsvColumn<T> {
  return [heading, (record) => stateName(code(record) ?? '')];
}
