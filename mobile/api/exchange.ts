import type { Call } from '@lorrybook/domain/api/call';
import { problemSchema, Refusal } from '@lorrybook/domain/api/problem';
import { callUrl } from '@lorrybook/domain/api/url';
import { ServerFault, TooManyCalls, Unreachable } from './errors';

const CALL_TIMEOUT_MS = 20_000;
/** Long enough for a 3 MB photo over 2G. */
const FILE_TIMEOUT_MS = 15 * 60_000;

export interface Network {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  onAnswer?: (serverTime: number, roundTripMs: number) => void;
  onSilence?: () => void;
}

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface SendOptions {
  /** Sends the body's fields and these files as a multipart form. */
  files?: Record<string, Blob>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface Exchange extends RequestParts, SendOptions {
  call: Pick<Call, 'method' | 'path'>;
  /** JSON, or a file that this function takes from the answer. */
  expects: 'json' | ((response: Response) => Promise<unknown>);
  token?: string;
}

function givenFields(part: unknown): [string, string][] {
  return Object.entries(part ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [
      name,
      typeof value === 'object' ? JSON.stringify(value) : String(value),
    ]);
}

function requestOf({ call, body, files, token }: Exchange): RequestInit {
  const headers: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  if (files) {
    const form = new FormData();
    for (const [name, value] of givenFields(body)) form.append(name, value);
    for (const [name, file] of Object.entries(files)) form.append(name, file, name);
    return { method: call.method, headers, body: form };
  }
  if (body === undefined) return { method: call.method, headers };
  return {
    method: call.method,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
}

async function contentOf(response: Response, { expects }: Exchange): Promise<unknown> {
  if (response.ok && expects !== 'json') return expects(response);
  const text = await response.text();
  return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : null;
}

function failureOf(
  { status, headers }: Response,
  content: unknown
): Refusal | Unreachable {
  const problem = problemSchema.safeParse(content).data;
  if (status >= 500) return new ServerFault(problem?.detail);
  if (status === 429) {
    const seconds = Number(headers.get('Retry-After')) || 0;
    return new TooManyCalls(problem?.detail, seconds * 1000);
  }
  if (!problem || status === 408) return new Unreachable('busy', problem?.detail);
  const { code, detail, errors, stored } = problem;
  return new Refusal(status, code, detail, { errors, stored });
}

/** One request and its answer. Throws a `Refusal` or an `Unreachable`. */
export async function exchange(network: Network, request: Exchange): Promise<unknown> {
  const carriesFile = request.files || request.expects !== 'json';
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(
    abort,
    request.timeoutMs ?? (carriesFile ? FILE_TIMEOUT_MS : CALL_TIMEOUT_MS)
  );
  request.signal?.addEventListener('abort', abort);
  const init = { ...requestOf(request), signal: controller.signal };

  let response: Response;
  let content: unknown;
  try {
    const began = performance.now();
    response = await network.fetch(
      network.baseUrl + callUrl(request.call, request),
      init
    );
    // Only our server sends this header. A Wi-Fi login page answers 200 without it.
    const serverTime = Number(response.headers.get('X-Server-Time'));
    if (!serverTime) throw new Error('Not our server');
    network.onAnswer?.(serverTime, performance.now() - began);
    content = await contentOf(response, request);
  } catch {
    if (!request.signal?.aborted) network.onSilence?.();
    throw new Unreachable('offline');
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abort);
  }
  if (!response.ok) throw failureOf(response, content);
  return content;
}
