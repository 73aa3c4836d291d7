import { faultText } from '@lorrybook/domain/language/translate';
import { within } from '@/lib/within';

export const DEVICE_PATIENCE_MS = 30_000;

/** For work that needs no answer from the user, so that a device which hangs counts as one that failed. */
export async function promptly<T>(work: Promise<T>): Promise<T> {
  const done = await within(
    DEVICE_PATIENCE_MS,
    work.then((result) => ({ result }))
  );
  if (!done) throw new Error(faultText('The device did not answer. Try again.'));
  return done.result;
}
