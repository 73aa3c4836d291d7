import type { Access } from '@lorrybook/domain/api/call';
import { indianDay } from '@lorrybook/domain/time';
import type { Ids } from './world';

export interface Sample {
  /** The values of the path's parameters, in order. */
  at?: string[];
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  /** With these, the body goes as multipart. */
  files?: Record<string, Uint8Array | string>;
}

/** Who may make a call, written apart from the code that enforces it, and a request that works. */
export type Specimen = [rule: Access, sample?: (ids: Ids) => Sample];

export const now = (): string => new Date().toISOString();
/** When each world's running trip had a town posted. */
export const POSTED_AT = now();
export const today = (): string => indianDay(now());

const asText = (value: unknown): string =>
  typeof value === 'string' ? value : JSON.stringify(value);

/** `route` is as OpenAPI names it, like `GET /trips/{id}`. */
export function requestFor(
  url: string,
  route: string,
  sample: Sample,
  token?: string
): Request {
  const [method, template = ''] = route.split(' ');
  const values = [...(sample.at ?? [])];
  const path = template.replace(/\{\w+\}/g, () =>
    encodeURIComponent(Buffer.from(values.shift() ?? '').toString())
  );
  const query = new URLSearchParams(
    Object.entries(sample.query ?? {}).map(([name, value]): [string, string] => [
      name,
      asText(value),
    ])
  );
  const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
  let body: FormData | string | undefined;
  if (sample.files) {
    body = new FormData();
    for (const [name, value] of Object.entries(sample.body ?? {}))
      body.append(name, asText(value));
    for (const [name, bytes] of Object.entries(sample.files))
      body.append(name, new Blob([Buffer.from(bytes)]), name);
  } else if (sample.body && method !== 'GET') {
    headers.set('content-type', 'application/json');
    body = JSON.stringify(sample.body);
  }
  return new Request(`${url}${path}?${query}`, { method, headers, body });
}

interface Operation {
  parameters?: { in: string; name: string }[];
  requestBody?: { content: Record<string, { schema: { properties?: object } }> };
}

export interface RouteFields {
  query: string[];
  body: string[];
}

/** Every route in the server's OpenAPI document, with the names of its fields. */
export async function documentedRoutes(url: string): Promise<Map<string, RouteFields>> {
  const { paths } = (await (await fetch(`${url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, Operation>>;
  };
  const routes = new Map<string, RouteFields>();
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody }] of Object.entries(methods)) {
      routes.set(`${method.toUpperCase()} ${path}`, {
        query: parameters.filter((each) => each.in === 'query').map(({ name }) => name),
        body: Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
          Object.keys(schema.properties ?? {})
        ),
      });
    }
  }
  return routes;
}
