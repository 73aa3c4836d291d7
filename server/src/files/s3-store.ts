import { AwsClient } from 'aws4fetch';
import type { FileStore } from './file-store';

const PATIENCE_MS = 20_000;

/** Our paths hold nothing that XML would escape. */
const textOf = (xml: string, tag: string): string =>
  xml.split(`<${tag}>`)[1]?.split('<')[0] ?? '';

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
  // The address may name a folder inside the bucket.
  const [bucket, ...folders] = pathname.split('/').filter(Boolean);
  const base = bucket ? `${origin}/${bucket}` : origin;
  const root = folders.map((folder) => `${folder}/`).join('');
  const locate = (path: string): string => `${base}/${root}${path}`;
  const exchange = async (
    method: string,
    address: string,
    body?: Uint8Array<ArrayBuffer>
  ): Promise<Buffer> => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const response = await client.fetch(address, { method, body, signal });
    const answer = Buffer.from(await response.arrayBuffer());
    if (response.ok) return answer;
    // A missing bucket is a 404 too, but only a missing file has the disk's code for one.
    const code =
      textOf(String(answer), 'Code') === 'NoSuchKey' ? 'ENOENT' : `S3_${response.status}`;
    throw Object.assign(new Error(`The file store answered ${response.status}`), {
      code,
    });
  };
  return {
    async put(path, bytes) {
      await exchange('PUT', locate(path), new Uint8Array(bytes));
    },
    get: (path) => exchange('GET', locate(path)),
    async remove(path) {
      await exchange('DELETE', locate(path));
    },
    async *list(folder) {
      const query = new URLSearchParams({
        'list-type': '2',
        prefix: `${root}${folder}/`,
      });
      for (;;) {
        const page = String(await exchange('GET', `${base}?${query}`));
        for (const entry of page.split('<Contents>').slice(1)) {
          const storedAt = Date.parse(textOf(entry, 'LastModified'));
          yield { path: textOf(entry, 'Key').slice(root.length), storedAt };
        }
        if (textOf(page, 'IsTruncated') !== 'true') return;
        query.set('continuation-token', textOf(page, 'NextContinuationToken'));
      }
    },
  };
}
