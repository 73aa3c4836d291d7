import type { Timing } from '@lorrybook/domain/api/fields';
import { invalidField } from '@lorrybook/domain/api/problem';
import { indianDay } from '@lorrybook/domain/time';
import type { Work } from '../db/work';

/** A time ahead of ours is now. Only someone who is there to correct a later day is refused. */
export function paidAt({ now }: Work, { at = now, queued }: Timing): string {
  if (!queued && indianDay(at) > indianDay(now))
    throw invalidField('at', 'An entry cannot be dated after today');
  return at < now ? at : now;
}
