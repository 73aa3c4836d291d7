import { readConsignmentNumber } from './number';

/** Made from the client's id, so a label printed offline works once its booking syncs. */
export function trackingLink(publicUrl: string, consignmentId: string): string {
  return `${publicUrl}/t/${consignmentId}`;
}

export type LabelTarget = { id: string } | { number: string };

/** What a scanned label, a pasted link or a typed number points to. */
export function readLabel(text: string): LabelTarget | null {
  const id = /(?:^|\/t\/)([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/i.exec(
    text.trim()
  )?.[1];
  if (id) return { id: id.toLowerCase() };
  const number = readConsignmentNumber(text);
  return number ? { number } : null;
}
