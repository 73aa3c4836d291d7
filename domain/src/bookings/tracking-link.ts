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

const LINK =
  /(?:^|\/t\/)([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\?p=([1-9]\d{0,7}))?$/i;

/** What a scanned label, a pasted link or a typed number points to. */
export function readLabel(text: string): LabelTarget | null {
  const [, id, position] = LINK.exec(text.trim()) ?? [];
  if (id)
    return { id: id.toLowerCase(), ...(position && { packageNo: Number(position) }) };
  const number = readConsignmentNumber(text);
  return number ? { number } : null;
}
