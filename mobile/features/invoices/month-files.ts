import { CSV_MIME_TYPE } from '@lorrybook/domain/csv/write';
import {
  type MonthFile,
  monthEndCalls,
  monthFileName,
} from '@lorrybook/domain/invoices/month-end-calls';
import { zipSync } from 'fflate';
import { fetchFile } from '@/api/client';
import { download } from '@/api/download';
import { shareFile } from '@/platform/share-file';
import type { Month } from './periods';

function readMonthFile(month: Month, file: MonthFile): Promise<Uint8Array> {
  return fetchFile(
    monthEndCalls.file,
    { params: { month, file } },
    async (response) => new Uint8Array(await response.arrayBuffer())
  );
}

export function shareMonthFile(month: Month, file: MonthFile): Promise<void> {
  return download(
    monthEndCalls.file,
    { params: { month, file } },
    { name: monthFileName(month, file), mimeType: CSV_MIME_TYPE }
  );
}

export async function shareMonthZip(
  month: Month,
  files: readonly MonthFile[]
): Promise<void> {
  const contents: Record<string, Uint8Array> = {};
  for (const file of files) {
    contents[monthFileName(month, file)] = await readMonthFile(month, file);
  }
  await shareFile({
    name: `gst-${month}.zip`,
    mimeType: 'application/zip',
    content: zipSync(contents),
  });
}
