import type { Call, CallInput } from '@lorrybook/domain/api/call';
import { type FileLabel, receiveFile } from '@/platform/share-file';
import { fetchFile } from './client';
import { Unreachable } from './errors';

const BROKE_OFF = 'The download broke off. Check the connection and the free space.';

/** Hands the user a file from the server, which may be larger than the app's memory. */
export async function download<C extends Call>(
  call: C,
  input: CallInput<C>,
  label: FileLabel
): Promise<void> {
  let hasBegun = false;
  const share = await fetchFile(call, input, (response) => {
    hasBegun = true;
    return receiveFile(label, response);
  }).catch((error: unknown) => {
    throw hasBegun ? new Unreachable('offline', BROKE_OFF) : error;
  });
  await share();
}
