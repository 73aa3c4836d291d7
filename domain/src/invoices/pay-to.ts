import type { Snapshot } from './record';

export type PayTo = Pick<Snapshot['supplier'], 'name' | 'bankDetails' | 'upiId'>;

/** Whether an account that the invoice was issued with is no longer the company's. */
export function accountHasChanged(issuedWith: PayTo, today: PayTo): boolean {
  return (['bankDetails', 'upiId'] as const).some(
    (way) => issuedWith[way] !== '' && issuedWith[way] !== today[way]
  );
}
