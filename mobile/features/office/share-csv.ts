import { CSV_MIME_TYPE } from '@lorrybook/domain/csv/write';
import { shareFile } from '@/platform/share-file';

export function shareCsv(name: string, content: string | Uint8Array): Promise<void> {
  return shareFile({ name: `${name}.csv`, mimeType: CSV_MIME_TYPE, content });
}
