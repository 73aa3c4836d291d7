import { finished } from 'node:stream';
import { MINUTE_MS } from '@lorrybook/domain/time';
import type { FastifyReply } from 'fastify';
import { busy } from '../heavy-work';

/** An upload or a download that moves no byte for this long is cut off. */
export const STALLED_MS = MINUTE_MS;

const MOST_OPEN = {
  uploadsOfMember: 20,
  uploadsOfCompany: 200,
  exportsOfCompany: 5,
  /** Enough for a program that asks for all the files of two months at once. */
  monthFilesOfCompany: 24,
  /** Counted apart, so that customers cannot keep staff from their exports. */
  exportsOfCustomers: 5,
};
export type TransferKind = keyof typeof MOST_OPEN;

const open = new Map<string, number>();

/** Counts a transfer until its answer is sent or its caller leaves, and refuses one too many. */
export function countTransfer(
  reply: FastifyReply,
  kind: TransferKind,
  ownerId: string
): void {
  const key = `${kind} ${ownerId}`;
  const others = open.get(key) ?? 0;
  if (others >= MOST_OPEN[kind]) throw busy();
  open.set(key, others + 1);
  finished(reply.raw, () => {
    const left = (open.get(key) ?? 1) - 1;
    if (left > 0) open.set(key, left);
    else open.delete(key);
  });
}
