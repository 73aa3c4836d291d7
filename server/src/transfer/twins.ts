import {
  type ImportPreview,
  type ImportQuery,
  MAX_LISTED_FAULTS,
} from '@lorrybook/domain/transfer/calls';

type Twin = ImportPreview['twins'][number];

/** The rows that look like a record which is already here, but may well be another. */
export class Twins {
  count = 0;
  readonly listed: Twin[] = [];

  constructor(private readonly choice: ImportQuery['twins']) {}

  /** Notes the row if it has a likeness, and tells whether it is to be left out for that. */
  leavesOut(row: number, title: string, likeness: string | undefined): boolean {
    if (!likeness) return false;
    if (++this.count <= MAX_LISTED_FAULTS) this.listed.push({ row, title, likeness });
    return this.choice === 'skip';
  }
}
