import type { Day } from '@lorrybook/domain/time';

/** Undefined until it is changed, which leaves today to the server. Null while it is no date. */
export type InvoiceDay = Day | null | undefined;
