import { createHash } from 'node:crypto';
import { Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import { eq } from 'drizzle-orm';
import { isOneOf } from './matching';
import { writes } from './schema/writes';
import type { Work } from './work';

interface Write {
  /** The client's id for it. */
  id: string;
  /** What kind of write it is, such as the call's path. */
  kind: string;
  content: unknown;
}

type Claim = 'new' | 'repeated' | 'changed' | 'other_kind';

/** Records the write's id. A twin in flight waits here until the first commits or fails. */
export async function claimWrite(
  { tx }: Work,
  { id, kind, content }: Write
): Promise<Claim> {
  const digest = createHash('sha256').update(JSON.stringify(content)).digest('base64url');
  const claimed = await tx
    .insert(writes)
    .values({ id, kind, digest })
    .onConflictDoNothing()
    .returning({ id: writes.id });
  if (claimed.length > 0) return 'new';
  const [first] = await tx.select().from(writes).where(eq(writes.id, id));
  if (first?.kind !== kind) return 'other_kind';
  return first.digest === digest ? 'repeated' : 'changed';
}

/** Applies a write the first time that its id is seen, and answers with its record each time. */
export async function writeOnce<T>(
  work: Work,
  write: Write,
  apply: () => Promise<unknown>,
  read: () => Promise<T>
): Promise<T> {
  const claim = await claimWrite(work, write);
  if (claim === 'new') await apply();
  if (claim === 'new' || claim === 'repeated') return read();
  throw new Refusal(
    409,
    'id_reused',
    faultText('This was already saved with different details.'),
    {
      stored: claim === 'changed' ? await read() : undefined,
    }
  );
}

/** For a write that leaves no one record to read: its first answer is kept for every retry. */
export function answerOnce<T>(
  work: Work,
  write: Write,
  apply: () => Promise<T>
): Promise<T> {
  const { tx } = work;
  const isOwn = eq(writes.id, write.id);
  return writeOnce(
    work,
    write,
    async () =>
      tx
        .update(writes)
        .set({ answer: await apply() })
        .where(isOwn),
    async () => (await tx.select().from(writes).where(isOwn))[0]?.answer as T
  );
}

export async function appliedWrites({ tx }: Work, ids: string[]): Promise<string[]> {
  const rows = await tx
    .select({ id: writes.id })
    .from(writes)
    .where(isOneOf(writes.id, ids));
  return rows.map(({ id }) => id);
}
