import type { ImportEntry } from '../db/schema/imports';

/** One transaction's worth. Few enough that no other call waits long for the embedded database. */
export const BATCH_ROWS = 125;

/** A receipt or a rate takes statements of its own. */
const BATCH_ROWS_ONE_BY_ONE = 25;

export function batchSizeFor(entries: readonly ImportEntry[]): number {
  return entries.some(({ receipt, rate }) => receipt ?? rate)
    ? BATCH_ROWS_ONE_BY_ONE
    : BATCH_ROWS;
}
