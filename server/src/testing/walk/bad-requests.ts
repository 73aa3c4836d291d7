import fc from 'fast-check';
import type { Site } from '../firm';
import { documentedRoutes, requestFor } from './specimen';
import { SPECIMENS } from './specimens';
import { type Fault, faultArbitrary, pick, spoil } from './spoil';
import { buildWorld } from './world';

const ANSWER_WITHIN_MS = 20_000;
// Some spoiled requests are still valid and change the records, so those are renewed.
const REQUESTS_PER_WORLD = 500;
const AT_ONCE = 4;
const CONTENT_TYPES = [
  'application/json',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  ';',
];

interface Barrage {
  byStatus: Record<number, number>;
  /** Each request that got a 5xx, an error that is no problem document, or no answer. */
  failures: string[];
}

/** Replaces the body with bytes that are not what they claim to be. */
function garble(request: Request, { place, bytes }: Fault): Request {
  const headers = new Headers(request.headers);
  headers.set('content-type', pick(CONTENT_TYPES, place));
  return new Request(request.url, {
    method: request.method,
    headers,
    body: Buffer.from(bytes),
  });
}

export async function sendBadRequests(
  site: Site,
  count: number,
  seed: number
): Promise<Barrage> {
  const routes = [...(await documentedRoutes(site.url))];
  const barrage: Barrage = { byStatus: {}, failures: [] };
  for (let sent = 0; sent < count; sent += REQUESTS_PER_WORLD) {
    const world = await buildWorld(site);
    const numRuns = Math.min(REQUESTS_PER_WORLD, count - sent);
    const faults = fc.sample(faultArbitrary, {
      numRuns,
      seed: seed + sent,
      unbiased: true,
    });
    const sendOne = async (fault: Fault): Promise<void> => {
      const [route, fields] = pick(routes, fault.route);
      const sample = spoil(
        SPECIMENS[route]?.[1]?.(world.ids) ?? {},
        fields,
        Object.values(world.ids),
        fault
      );
      const token = route.endsWith('/events')
        ? world.partnerSecret
        : world.admin.tokens?.token;
      // A sign-out would turn the rest of the round into 401s.
      let request = requestFor(
        site.url,
        route,
        sample,
        route.endsWith('/sign-out') ? 'unknown' : token
      );
      if (request.method !== 'GET' && fault.how % 20 === 7)
        request = garble(request, fault);
      const fail = (what: string): void => {
        barrage.failures.push(
          `${route} ${what}: ${JSON.stringify({ ...sample, files: undefined }).slice(0, 500)}`
        );
      };
      try {
        const response = await fetch(request, {
          signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
        });
        const text = await response.text();
        const { status } = response;
        barrage.byStatus[status] = (barrage.byStatus[status] ?? 0) + 1;
        const isJson = response.headers.get('content-type')?.includes('json');
        if (
          status >= 500 ||
          (status >= 400 && isJson && !JSON.parse(text).detail && status !== 431)
        )
          fail(text);
      } catch (error) {
        fail(String((error as Error).cause ?? error));
      }
    };
    await Promise.all(
      Array.from({ length: AT_ONCE }, async () => {
        for (let fault = faults.pop(); fault; fault = faults.pop()) await sendOne(fault);
      })
    );
  }
  return barrage;
}
