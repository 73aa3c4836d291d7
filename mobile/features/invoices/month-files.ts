import { CSV_MIME_TYPE } from '@lorrybook/domain/csv/write';
import {
  type MonthFile,
  monthEndCalls,
  monthFileName,
  monthTag,
} from '@lorrybook/domain/invoices/month-end-calls';
import type { Month } from '@lorrybook/domain/invoices/months';
import { zipSync } from 'fflate';
import { fetchFile } from '@/api/client';
import { download } from '@/api/download';
import { shareFile } from '@/platform/share-file';

function readMonthFile(
  month: Month,
  gstin: string | undefined,
  file: MonthFile
): Promise<Uint8Array> {
  return fetchFile(
    monthEndCalls.file,
    { params: { month, file }, query: { gstin } },
    async (response) => new Uint8Array(await response.arrayBuffer())
  );
}

export function shareMonthFile(
  month: Month,
  gstin: string | undefined,
  file: MonthFile
): Promise<void> {
  return download(
    monthEndCalls.file,
    { params: { month, file }, query: { gstin } },
    { name: monthFileName(month, file, gstin), mimeType: CSV_MIME_TYPE }
  );
}

export async function shareMonthZip(
  month: Month,
  gstin: string | undefined,
  files: readonly MonthFile[]
): Promise<void> {
  const contents: Record<string, Uint8Array> = {};
  for (const file of files) {
    contents[monthFileName(month, file, gstin)] = await readMonthFile(month, gstin, file);
  }
  await shareFile({
    name: `gst-${monthTag(month, gstin)}.zip`,
    mimeType: 'application/zip',
    content: zipSync(contents),
  });
}
