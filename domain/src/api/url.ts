import type { Call } from './call';

/** The call's path and query string, with every value escaped. */
export function callUrl(
  call: Pick<Call, 'path'>,
  input: { params?: unknown; query?: unknown } = {}
): string {
  const params = (input.params ?? {}) as Record<string, string>;
  const path = call.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(params[name] ?? '')
  );
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return query ? `${path}?${query}` : path;
}
