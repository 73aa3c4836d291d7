export function tripNumber(sequence: number): string {
  return `T-${String(sequence).padStart(6, '0')}`;
}

/** Reads `t-12` or `T 000012` as `T-000012`. */
export function readTripNumber(typed: string): string | null {
  const digits = /^t[ -]?(\d{1,9})$/i.exec(typed.trim())?.[1];
  return digits ? tripNumber(Number(digits)) : null;
}
