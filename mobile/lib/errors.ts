import { Refusal } from '@lorrybook/domain/api/problem';

export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  return (error instanceof Error && error.message) || 'Something went wrong.';
}

/** A request that the server turned down would only be turned down again. */
export function isWorthRetrying(error: unknown): boolean {
  return !(error instanceof Refusal) || error.status >= 500;
}
