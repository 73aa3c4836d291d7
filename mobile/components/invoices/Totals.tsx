import type { Amounts, TaxBasis } from '@lorrybook/domain/invoices/tax';
import { recipientTaxRows, taxRows } from '@lorrybook/domain/invoices/tax-wording';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { Caption, Card, Divider } from '@/components/kit';
import { MoneyLine } from './amounts';

interface TotalsProps {
  basis: TaxBasis;
  amounts: Amounts;
  /** Why this tax applies. */
  reason?: string;
  /** Lines that follow the total. */
  children?: ReactNode;
}

export function Totals({ basis, amounts, reason, children }: TotalsProps): ReactNode {
  const recipientTax = recipientTaxRows(basis, amounts.subtotalPaise)
    .map(({ label, paise }) => `${label} ${formatRupees(paise)}`)
    .join(' and ');
  return (
    <Card role="group" aria-label="Totals" gap="$close">
      <MoneyLine label="Subtotal" paise={amounts.subtotalPaise} />
      {basis.treatment === 'forward' && (
        <MoneyLine label={`Tax at ${basis.taxRatePct}%`} paise={amounts.taxPaise} />
      )}
      {taxRows(basis, amounts).map((row) => (
        <MoneyLine key={row.label} minor {...row} />
      ))}
      <Divider marginVertical="$tight" />
      <MoneyLine strong label="Total" paise={amounts.totalPaise} />
      {children}
      {reason ? (
        <Caption paddingTop="$tight">
          {recipientTax ? `${reason} That is ${recipientTax}.` : reason}
        </Caption>
      ) : null}
    </Card>
  );
}
