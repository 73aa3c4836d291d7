import { plainRupees } from '../money';

const MAX_NOTE_LENGTH = 50;

interface UpiRequest {
  upiId: string;
  payeeName: string;
  amountPaise: number;
  note: string;
}

/** The link that a UPI app opens or scans. Apps show a `+` as it is, so a space is `%20`. */
export function upiLink({ upiId, payeeName, amountPaise, note }: UpiRequest): string {
  const name = encodeURIComponent(payeeName);
  const shortNote = encodeURIComponent([...note].slice(0, MAX_NOTE_LENGTH).join(''));
  return `upi://pay?pa=${upiId}&pn=${name}&am=${plainRupees(amountPaise)}&cu=INR&tn=${shortNote}`;
}
