import { type Day, financialYear } from '../time';

/** Stands for the number of a booking that has not reached the server. */
export const PENDING_NUMBER = 'Pending number';

const padded = (sequence: number | string): string => String(sequence).padStart(6, '0');

export function consignmentNumber(
  branchCode: string,
  day: Day,
  sequence: number
): string {
  return `${branchCode}-${String(financialYear(day)).slice(2)}-${padded(sequence)}`;
}

/** Reads `pun-26-123`, `PUN 26 123` or `pun26000123` as `PUN-26-000123`. */
export function readConsignmentNumber(typed: string): string | null {
  const match = /^([A-Z]{2,5})[\s/–-]*(\d{2})(?:[\s/–-]+|(?=\d{6}))0*(\d{1,9})$/.exec(
    typed.trim().toUpperCase()
  );
  return match ? `${match[1]}-${match[2]}-${padded(match[3] ?? '')}` : null;
}
