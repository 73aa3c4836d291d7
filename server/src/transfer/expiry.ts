import { HOUR_MS } from '@lorrybook/domain/time';
import { lte } from 'drizzle-orm';
import { imports } from '../db/schema/imports';
import type { Work } from '../db/work';
import type { Services } from '../services';

/** When a preview that is used now, and then left, is dropped. */
export function nextExpiry({ now }: Work): string {
  return new Date(Date.parse(now) + HOUR_MS).toISOString();
}

export async function dropExpiredPreviews({ database, now }: Services): Promise<void> {
  await database.db.delete(imports).where(lte(imports.expiresAt, now().toISOString()));
}
