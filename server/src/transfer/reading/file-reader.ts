import { unreadableFile } from '@lorrybook/domain/csv/header';
import { CsvRow } from '@lorrybook/domain/csv/row';
import { MINUTE_MS } from '@lorrybook/domain/time';
import { Piscina } from 'piscina';
import { FILE_WORKER } from '../../folders';
import type { FileJob, PackedRow, PackedTable } from './read-file';

/** Parses files on another thread, which is stopped if it takes too long or too much memory. */
export class FileReader {
  private readonly pool = new Piscina<FileJob, PackedTable | string>({
    filename: FILE_WORKER,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5000,
    resourceLimits: { maxOldGenerationSizeMb: 320, maxYoungGenerationSizeMb: 16 },
  });

  async read(job: FileJob): Promise<PackedTable> {
    const signal = AbortSignal.timeout(MINUTE_MS);
    const table = await this.pool.run(job, { signal }).catch((error) => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY' && !signal.aborted) throw error;
      return 'This file holds too much to read. Split it, or remove its empty rows and columns.';
    });
    if (typeof table === 'string') throw unreadableFile(table);
    return table;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}

export function unpackRows({ placements }: PackedTable, batch: string): CsvRow<string>[] {
  return (JSON.parse(batch) as PackedRow[]).map(
    ({ number, cells, faults }) => new CsvRow(number, cells, placements, faults)
  );
}
