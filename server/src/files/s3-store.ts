import { AwsClient } from 'aws4fetch';
import type { FileStore } from './file-store';

const PATIENCE_MS = 20_000;

/** `url` is `https://key:secret@host/bucket`, with an optional `?region=`. */
export function openS3Store(url: string): FileStore {
  const { origin, pathname, username, password, searchParams } = new URL(url);
  const client = new AwsClient({
    service: 's3',
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    region: searchParams.get('region') ?? 'us-east-1',
    retries: 2,
  });
  const exchange = async (
    method: string,
    path: string,
    body?: Uint8Array<ArrayBuffer>
  ): Promise<Buffer> => {
    const address = `${origin}${pathname.replace(/\/$/, '')}/${path}`;
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const response = await client.fetch(address, { method, body, signal });
    const answer = Buffer.from(await response.arrayBuffer());
    if (response.ok) return answer;
    // A missing bucket is a 404 too, but only a missing file has the disk's code for one.
    const code = answer.includes('<Code>NoSuchKey</Code>')
      ? 'ENOENT'
      : `S3_${response.status}`;
    throw Object.assign(new Error(`The file store answered ${response.status}`), {
      code,
    });
  };
  return {
    async put(path, bytes) {
      await exchange('PUT', path, new Uint8Array(bytes));
    },
    get: (path) => exchange('GET', path),
  };
}
