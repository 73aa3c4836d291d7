import { createHash } from 'node:crypto';
import Papa from 'papaparse';

export interface Readers {
  /** By reader. The public has none. */
  tokens: Record<string, string | undefined>;
  /** By the name that a read uses for the record. */
  ids: Record<string, string>;
}

/** CSV is kept by its headings, a page as its amounts, and any other file as its hash. */
async function contentOf(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type') ?? '';
  if (!response.ok) return { refusedWith: response.status };
  if (type.includes('json')) return response.json();
  if (type.includes('csv'))
    return Papa.parse(await response.text(), { header: true, skipEmptyLines: true }).data;
  if (type.includes('html'))
    return [...new Set((await response.text()).match(/₹[\d,.]*\d/g))];
  return createHash('sha256')
    .update(Buffer.from(await response.arrayBuffer()))
    .digest('hex');
}

/** Makes each read, such as `admin /trips/{ended}`, and gives the answers by read. */
export async function readStoredRecords(
  url: string,
  reads: string[],
  { tokens, ids }: Readers
): Promise<Record<string, unknown>> {
  const answers: Record<string, unknown> = {};
  for (const read of reads) {
    const [reader = '', path = ''] = read.split(' ');
    const headers = new Headers(
      tokens[reader] ? { authorization: `Bearer ${tokens[reader]}` } : {}
    );
    const address = path.replace(/\{(\w+)\}/g, (_, name) => ids[name] ?? name);
    answers[read] = await contentOf(await fetch(url + address, { headers }));
  }
  return answers;
}

/** One line for each value that is no longer what it was. A new field is no difference. */
export function differences(was: unknown, now: unknown, path: string): string[] {
  if (Array.isArray(was) && Array.isArray(now) && was.length !== now.length)
    return [`${path}.length: ${was.length} → ${now.length}`];
  if (was && now && typeof was === 'object' && typeof now === 'object') {
    return Object.entries(was).flatMap(([key, value]) =>
      differences(value, (now as Record<string, unknown>)[key], `${path}.${key}`)
    );
  }
  return was === now ? [] : [`${path}: ${JSON.stringify(was)} → ${JSON.stringify(now)}`];
}
