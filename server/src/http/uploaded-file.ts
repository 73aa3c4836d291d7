import { createHash, randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { Refusal } from '@lorrybook/domain/api/problem';
import type { FastifyReply } from 'fastify';

/** Waits on disk until its request ends, so that a slow or queued upload holds no memory. */
export class UploadedFile {
  private constructor(
    private readonly file: FileHandle,
    readonly length: number,
    readonly digest: string
  ) {}

  static async receive(
    chunks: AsyncIterable<Buffer>,
    reply: FastifyReply
  ): Promise<UploadedFile> {
    const path = join(tmpdir(), `lorrybook-upload-${randomUUID()}`);
    const file = await open(path, 'wx+', 0o600);
    finished(reply.raw, () => void file.close());
    // With no name, it is gone after a crash too.
    await unlink(path);
    const hash = createHash('sha256');
    let length = 0;
    for await (const chunk of chunks) {
      hash.update(chunk);
      length += chunk.length;
      await file.writeFile(chunk);
    }
    return new UploadedFile(file, length, hash.digest('base64url'));
  }

  /** Call it from a heavy job, which is what bounds the memory. */
  async read(): Promise<Buffer> {
    if (this.file.fd === -1)
      throw new Refusal(408, 'abandoned', 'The sender left before its turn.');
    return (await this.file.read(Buffer.alloc(this.length), { position: 0 })).buffer;
  }
}
