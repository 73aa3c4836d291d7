const AMOUNT = /^(-?)(?:₹|rs\.?|inr)?(-?)([\d,]*)(?:\.(\d{0,2})0*)?(?:\/-)?$/i;
// A comma groups digits. In `12,50` it may mean paise, so that is not an amount.
const GROUPED = /^(?:\d*|\d{1,3}(?:,\d{2,3})*,\d{3})$/;

/** Reads `1,250.5`, or `1,250.` while it is being typed; null if it is no number. */
export function parseDecimal(typed: string): number | null {
  const [, whole] = /^-?([\d,]*)(?:\.\d*)?$/.exec(typed) ?? [];
  if (whole === undefined || !GROUPED.test(whole) || !/\d/.test(typed)) return null;
  return Number(typed.replaceAll(',', ''));
}

/** Reads `1,25,000.50`, `₹500` or `Rs. 500/-` as whole paise; null if it is no amount. */
export function parseRupees(typed: string): number | null {
  const match = AMOUNT.exec(typed.replace(/\s/g, '').replace('−', '-'));
  if (!match) return null;
  const [, signBefore, signAfter, rupees = '', fraction = ''] = match;
  if (!GROUPED.test(rupees) || rupees + fraction === '') return null;
  const paise = Number(rupees.replaceAll(',', '') + fraction.padEnd(2, '0'));
  if (!Number.isSafeInteger(paise)) return null;
  return signBefore || signAfter ? 0 - paise : paise;
}

/** `123456.50`, for a spreadsheet, a form field or a UPI link. */
export function plainRupees(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return `${paise < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Lakh and crore commas on a whole number. */
export function groupDigits(digits: string): string {
  return digits.replace(/(\d)(?=(?:\d\d){0,9}\d{3}$)/g, '$1,');
}

/** `₹1,23,456.50`. With `short`, whole rupees drop their `.00`. */
export function formatRupees(paise: number, { short = false } = {}): string {
  const [rupees = '', fraction] = plainRupees(Math.abs(paise)).split('.');
  const tail = short && fraction === '00' ? '' : `.${fraction}`;
  return `${paise < 0 ? '−' : ''}₹${groupDigits(rupees)}${tail}`;
}
