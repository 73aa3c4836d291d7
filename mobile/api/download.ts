import type { Call, CallInput } from '@lorrybook/domain/api/call';
import { type FileLabel, receiveFile } from '@/platform/share-file';
import { fetchFile } from './client';

/** Hands the user a file from the server, which may be larger than the app's memory. */
export async function download<C extends Call>(
  call: C,
  input: CallInput<C>,
  label: FileLabel
): Promise<void> {
  const share = await fetchFile(call, input, (response) => receiveFile(label, response));
  await share();
}
