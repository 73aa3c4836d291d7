import { METHOD_LABELS } from '@lorrybook/domain/invoices/record';
import { optionsOf } from '@/components/kit';

/** The ways that money can go out. A payment link only brings it in. */
export const PAYOUT_METHODS = optionsOf(METHOD_LABELS).filter(
  ({ value }) => value !== 'link'
);
