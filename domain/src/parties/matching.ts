import { tidyPhone } from '../india/phone';
import type { Party } from './calls';

/** The digits to look for in phone numbers, if the text could be part of one. */
export function phoneDigitsIn(text: string): string | null {
  const digits = tidyPhone(text);
  return /^\d{3,}$/.test(digits) ? digits : null;
}

/** The server's search, for the parties that a device has saved. */
export function partyMatches({ name, phone }: Party, text: string): boolean {
  const digits = phoneDigitsIn(text);
  return (
    name.toLowerCase().includes(text.toLowerCase()) ||
    (digits !== null && phone.includes(digits))
  );
}
