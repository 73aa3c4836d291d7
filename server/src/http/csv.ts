import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import {
  BYTE_ORDER_MARK,
  CSV_MIME_TYPE,
  type CsvColumn,
  csvHeading,
  csvRecords,
} from '@lorrybook/domain/csv/write';
import type { FastifyReply } from 'fastify';
import type { Services } from '../services';
import { sendDownload } from './download';
import type { TransferKind } from './transfers';

/** Other calls wait while a page is read and written, so it is small. */
const PAGE_ROWS = 100;

interface CsvDownload<T> {
  companyId: string;
  /** Made by us from plain ASCII, never from a user's text. */
  name: string;
  columns: readonly CsvColumn<T>[];
  /** Opens its own transaction, so that a slow download holds no connection. */
  readPage(query: PageQuery): Promise<Page<T>>;
  byteOrderMark?: boolean;
  countedAs?: TransferKind;
}

/** Streams a file page by page, as fast as the caller takes it. Return it from `router.direct`. */
export function sendCsv<T>(
  { heavy }: Services,
  reply: FastifyReply,
  {
    companyId,
    name,
    columns,
    readPage,
    byteOrderMark = true,
    countedAs = 'exportsOfCompany',
  }: CsvDownload<T>
): Promise<unknown> {
  const readInTurn = (cursor?: string): Promise<Page<T>> =>
    heavy.run('rows', companyId, () => readPage({ limit: PAGE_ROWS, cursor }));
  async function* chunks(): AsyncGenerator<string> {
    let page = await readInTurn();
    const mark = byteOrderMark ? BYTE_ORDER_MARK : '';
    yield mark + csvHeading(columns) + csvRecords(columns, page.items);
    while (page.nextCursor) {
      page = await readInTurn(page.nextCursor);
      yield csvRecords(columns, page.items);
    }
  }
  return sendDownload(reply, {
    countedAs,
    companyId,
    name,
    mimeType: CSV_MIME_TYPE,
    chunks: chunks(),
  });
}
