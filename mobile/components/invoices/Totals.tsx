import {
  type Amounts,
  recipientTaxRows,
  type TaxBasis,
  taxRows,
} from '@lorrybook/domain/invoices/tax';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { Body, Caption, Card, Divider, Row, Strong, type Tone } from '@/components/kit';

interface MoneyLineProps {
  label: string;
  paise: number;
  strong?: boolean;
  /** Part of the line above. */
  minor?: boolean;
  tone?: Tone;
}

/** One line of a sum, set close to its neighbours. */
export function MoneyLine({
  label,
  paise,
  strong,
  minor,
  tone,
}: MoneyLineProps): ReactNode {
  const Words = strong ? Strong : minor ? Caption : Body;
  return (
    <Row justifyContent="space-between" gap={12}>
      <Words color={strong ? '$ink' : '$inkSoft'} paddingLeft={minor ? 12 : 0}>
        {label}
      </Words>
      <Words flexShrink={0} color={`$${tone ?? (minor ? 'inkSoft' : 'ink')}`}>
        {formatRupees(paise)}
      </Words>
    </Row>
  );
}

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
    <Card role="group" aria-label="Totals" gap={6}>
      <MoneyLine label="Subtotal" paise={amounts.subtotalPaise} />
      {basis.treatment === 'forward' && (
        <MoneyLine label={`Tax at ${basis.taxRatePct}%`} paise={amounts.taxPaise} />
      )}
      {taxRows(basis, amounts).map((row) => (
        <MoneyLine key={row.label} minor {...row} />
      ))}
      <Divider marginVertical={4} />
      <MoneyLine strong label="Total" paise={amounts.totalPaise} />
      {children}
      {reason ? (
        <Caption paddingTop={4}>
          {recipientTax ? `${reason} That is ${recipientTax}.` : reason}
        </Caption>
      ) : null}
    </Card>
  );
}
