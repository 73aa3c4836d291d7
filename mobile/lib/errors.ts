import { Refusal } from '@lorrybook/domain/api/problem';
import { faultText, translateFault } from '@lorrybook/domain/language/translate';

export function messageOf(error: unknown): string {
  const text =
    typeof error === 'string' ? error : error instanceof Error && error.message;
  return translateFault(text || faultText('Something went wrong.'));
}

/** A request that the server turned down would only be turned down again. */
export function isWorthRetrying(error: unknown): boolean {
  return !(error instanceof Refusal) || error.status >= 500;
}
