import { readConsignmentNumber } from './number';

/** Made from the client's id, so a label printed offline works once its booking syncs. */
export function trackingLink(publicUrl: string, consignmentId: string): string {
  return `${publicUrl}/t/${consignmentId}`;
}

/** What one package's label holds. Packages count through the booking's lines, from 1. */
export function packageLink(publicUrl: string, id: string, packageNo: number): string {
  return `${trackingLink(publicUrl, id)}?p=${packageNo}`;
}

/** A lorry receipt's code, and a label printed by an earlier release, name no package. */
export type LabelTarget = { id: string; packageNo?: number } | { number: string };

const ID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** Apps add their own query to a link, and people a last slash. */
const LINK = /\/t\/([\w-]{1,60})/i;
const PACKAGE = /[?&]p=([1-9]\d{0,7})\b/i;

/** What a scanned label, a pasted link or a typed number points to. */
export function readLabel(text: string): LabelTarget | null {
  const named = LINK.exec(text)?.[1] ?? text.trim();
  const position = PACKAGE.exec(text)?.[1];
  if (ID.test(named))
    return { id: named.toLowerCase(), ...(position && { packageNo: Number(position) }) };
  const number = readConsignmentNumber(named);
  return number ? { number } : null;
}
