import { formatInstant } from '@lorrybook/domain/time';
import type { Vehicle } from '@lorrybook/domain/vehicles/calls';

export function heardLabel({ lastHeardAt }: Vehicle): string {
  return lastHeardAt ? `Last heard ${formatInstant(lastHeardAt)}` : 'Not heard yet';
}
