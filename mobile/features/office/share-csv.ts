import { CSV_MIME_TYPE } from '@lorrybook/domain/csv/write';
import { type FileLabel, shareFile } from '@/platform/share-file';

export function csvLabel(name: string): FileLabel {
  return { name: `${name}.csv`, mimeType: CSV_MIME_TYPE };
}

export function shareCsv(name: string, content: string): Promise<void> {
  return shareFile({ ...csvLabel(name), content });
}
