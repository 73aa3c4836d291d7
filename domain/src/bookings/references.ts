import { readConsignmentNumber } from './number';
import type { Consignment } from './record';

/** Room for the text of an e-way bill's QR code. */
export const MAX_REFERENCE_LENGTH = 300;

/** What two ways of writing a reference differ in. The database uses both patterns too. */
export const REFERENCE_NOISE = '[ ./#_-]';
/** The number that a party's invoice ends with. */
export const INVOICE_SERIAL = '([1-9][0-9]{0,17})$';

export function referenceKey(text: string): string {
  return text.replace(new RegExp(REFERENCE_NOISE, 'g'), '').toUpperCase();
}

/** Fewer digits than this are a whole serial, since a tenth of all numbers end in any one. */
const FEWEST_LAST_DIGITS = 3;

export interface NumberPart {
  code?: string;
  year?: string;
  serial: number;
  /** Serials this far apart end in the same digits. Left out, the serial is whole. */
  step?: number;
}

/** Reads `2345`, `pun 2345` or `26-012345` as a part of `PUN-26-012345`. */
export function readNumberPart(typed: string): NumberPart | null {
  const match = /^(?:([A-Z]{2,5})[\s/–-]{0,3}|(\d\d)[\s/–-]{1,3})?(\d{1,9})$/.exec(
    typed.trim().toUpperCase()
  );
  if (!match) return null;
  const [, code, year, digits = ''] = match;
  const isShort = digits.length < FEWEST_LAST_DIGITS;
  // `pun-26` is the start of a number.
  if (code && isShort) return null;
  return {
    ...(code && { code }),
    ...(year && { year }),
    serial: Number(digits),
    ...(!year && !isShort && { step: 10 ** digits.length }),
  };
}

/** An e-way bill's number, as typed or within the text of its QR code. */
export function ewayBillIn(text: string): string | null {
  return (
    /(?:^|\D)(\d{4}[ -]?\d{4}[ -]?\d{4})(?!\d)/.exec(text)?.[1]?.replace(/\D/g, '') ??
    null
  );
}

function hasNumberPart(number: string, part: NumberPart): boolean {
  const [code, year, serial] = number.split('-');
  return (
    Number(serial) % (part.step ?? Number.POSITIVE_INFINITY) === part.serial &&
    (part.code ?? code) === code &&
    (part.year ?? year) === year
  );
}

type Referenced = Pick<
  Consignment,
  'number' | 'paperNumber' | 'partyInvoiceNo' | 'privateMark' | 'ewayBillNo'
>;

/** The server's search by reference, for the bookings that a device holds. */
export function hasReference(booking: Referenced, text: string): boolean {
  const { number, paperNumber, partyInvoiceNo, privateMark, ewayBillNo } = booking;
  const part = readNumberPart(text);
  const key = referenceKey(text);
  const invoiceSerial = new RegExp(INVOICE_SERIAL).exec(partyInvoiceNo)?.[1];
  return (
    number === readConsignmentNumber(text) ||
    (part !== null && hasNumberPart(number, part)) ||
    [paperNumber, partyInvoiceNo, privateMark].some(
      (reference) => reference && referenceKey(reference) === key
    ) ||
    invoiceSerial === key.replace(/^0+/, '') ||
    (ewayBillNo !== null && ewayBillNo === ewayBillIn(text))
  );
}
