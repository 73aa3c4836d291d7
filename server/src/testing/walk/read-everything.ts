import { createHash } from 'node:crypto';
import { requestFor } from './specimen';
import { SPECIMENS } from './specimens';
import type { World } from './world';

/** What each of a company's GET routes answers. A file is given as its hash. */
export async function readEverything(
  url: string,
  { admin, ids }: World
): Promise<Record<string, string>> {
  const answers: Record<string, string> = {};
  for (const [route, [, sample]] of Object.entries(SPECIMENS)) {
    if (!route.startsWith('GET')) continue;
    const response = await fetch(
      requestFor(url, route, sample?.(ids) ?? {}, admin.tokens?.token)
    );
    if (!response.ok) throw new Error(`${route}: ${await response.text()}`);
    const bytes = Buffer.from(await response.arrayBuffer());
    const isText = /json|text/.test(response.headers.get('content-type') ?? '');
    answers[route] = isText
      ? String(bytes)
      : createHash('sha256').update(bytes).digest('hex');
  }
  return answers;
}
