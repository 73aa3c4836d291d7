import { createHash } from 'node:crypto';
import { requestFor } from './specimen';
import { SPECIMENS } from './specimens';
import type { Ids, World } from './world';

/** What each route answers to its sample request. A file is given as its hash. */
async function readRoutes(
  url: string,
  routes: string[],
  token: string | undefined,
  ids: Ids
): Promise<Record<string, string>> {
  const answers: Record<string, string> = {};
  for (const route of routes) {
    const response = await fetch(
      requestFor(url, route, SPECIMENS[route]?.[1]?.(ids) ?? {}, token)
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

/** Every GET route but the tracking pages, which say how long ago things were, and a tracker's fix. */
export function readEverything(
  url: string,
  { admin, ids }: World
): Promise<Record<string, string>> {
  const routes = Object.keys(SPECIMENS).filter((route) =>
    /^GET (?!\/(t|tracker)\b)/.test(route)
  );
  return readRoutes(url, routes, admin.tokens?.token, ids);
}
