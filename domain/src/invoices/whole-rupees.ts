import type { FreightTerms } from '../bookings/terms';
import { settledBy } from './spread';

/** What a counter or a driver asks for. */
export function wholeRupees(paise: number): number {
  return Math.round(paise / 100) * 100;
}

/** The paise to write off when a receipt in whole rupees comes within one of what is due. Below 0 if it is over. */
export function roundingOf(
  receipt: { amountPaise: number; tdsPaise: number },
  duePaise: number
): number {
  const leftPaise = duePaise - settledBy(receipt);
  return receipt.amountPaise % 100 === 0 && Math.abs(leftPaise) < 100 ? leftPaise : 0;
}

/** Freight that is billed is paid to the paisa, on its invoice. */
export function askedFor(terms: FreightTerms, duePaise: number): number {
  return terms === 'to_be_billed' ? duePaise : wholeRupees(duePaise);
}
