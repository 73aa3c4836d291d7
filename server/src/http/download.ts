import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { countTransfer, STALLED_MS, type TransferKind } from './transfers';

interface Download {
  companyId: string;
  countedAs: TransferKind;
  /** Made by us from plain ASCII, never from a user's text. */
  name: string;
  mimeType: string;
  /** Whatever can be refused is read before the first. None is awaited inside a transaction. */
  chunks: AsyncGenerator<string>;
}

/** Streams a file as fast as the caller takes it. Return it from `router.direct`. */
export async function sendDownload(
  reply: FastifyReply,
  { companyId, countedAs, name, mimeType, chunks }: Download
): Promise<unknown> {
  countTransfer(reply, countedAs, companyId);
  // Read before anything is sent, so that a refusal still gets its own status.
  const first = await chunks.next();
  async function* all(): AsyncGenerator<string> {
    if (!first.done) yield first.value;
    yield* chunks;
  }
  // Node gives a write that has partly gone a second period.
  reply.raw.setTimeout(STALLED_MS / 2);
  return reply
    .type(`${mimeType}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(Readable.from(all(), { objectMode: false }));
}
