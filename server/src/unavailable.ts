import { Refusal } from '@lorrybook/domain/api/problem';

/** A 503 for something that the server depends on. The cause goes to the log alone. */
export function unavailable(code: string, detail: string, cause: unknown): Refusal {
  return Object.assign(new Refusal(503, code, `${detail} Try again in a minute.`), {
    cause,
  });
}
