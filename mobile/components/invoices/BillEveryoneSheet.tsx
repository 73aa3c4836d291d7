import { Printer } from '@icons/Printer';
import { Refusal } from '@lorrybook/domain/api/problem';
import {
  billingCalls,
  type UnbilledFilter,
  type UnbilledTotal,
} from '@lorrybook/domain/invoices/billing-calls';
import { groupDigits } from '@lorrybook/domain/money';
import { type Day, formatDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { Unanswered } from '@/api/errors';
import { useCall } from '@/api/queries';
import {
  Banner,
  Body,
  Button,
  Caption,
  Card,
  Column,
  Group,
  ProgressBar,
  Sheet,
  useAction,
} from '@/components/kit';
import { printInvoices } from '@/features/invoices/exports';
import type { InvoiceDay } from '@/features/invoices/invoice-day';
import { useBillingRun } from '@/features/invoices/useBillingRun';
import { messageOf } from '@/lib/errors';
import { BigAmount } from './amounts';
import { InvoiceDateRow } from './InvoiceDateRow';
import { OfflineNote } from './OfflineNote';

const IN_DOUBT = {
  title: 'No answer came',
  message:
    'The last step may have issued its invoices. Go on to find out: nothing is billed twice.',
};

interface BillEveryoneSheetProps {
  filter: UnbilledFilter;
  /** The date that it starts with. Left out, it is today. */
  issuedAt?: Day;
  total: UnbilledTotal;
  onDone: () => void;
  onClose: () => void;
}

export function BillEveryoneSheet({
  filter,
  issuedAt,
  total,
  onDone,
  onClose,
}: BillEveryoneSheetProps): ReactNode {
  const [day, setDay] = useState<InvoiceDay>(issuedAt);
  const { billed, state, error, start, stop } = useBillingRun({
    ...filter,
    issuedAt: day ?? undefined,
  });
  // Goods that were picked up after the invoices' date stay unbilled.
  const isCut = Boolean(day) && (!filter.upTo || `${day}` < filter.upTo);
  const cutTotal = useCall(
    billingCalls.total,
    { query: { ...filter, upTo: day ?? undefined } },
    { enabled: isCut }
  ).data;
  const toBill = isCut ? cutTotal : total;
  // The live total shrinks as the run goes on, and progress needs the one that it began with.
  const [began, setBegan] = useState<UnbilledTotal>();
  // A date that was refused is corrected where it was typed.
  const dateFault =
    billed.invoiceCount === 0 &&
    error instanceof Refusal &&
    error.extras.errors?.find(({ path }) => path === 'issuedAt');
  const [triedDay, setTriedDay] = useState<InvoiceDay>();
  const isReady = state === 'ready' || Boolean(dateFault);
  const atStart = (isReady ? toBill : began) ?? total;
  const begin = (): Promise<void> => {
    setBegan(toBill);
    setTriedDay(day);
    return start();
  };
  const dated = day ?? serverToday();
  const print = useAction(() => printInvoices({ from: dated, to: dated }));
  const all = countOf(atStart.billableCount, 'consignment');
  const invoices = countOf(billed.invoiceCount, 'invoice');
  const isInDoubt = error instanceof Unanswered;
  const leftOut = total.consignmentCount - atStart.billableCount;
  const isBusy = state === 'running' || state === 'stopping';
  return (
    <Sheet title="Bill everyone" onClose={onClose}>
      {isReady ? (
        <>
          <OfflineNote />
          <Card gap="$tight" padding="$margin">
            <Caption>Before GST</Caption>
            <BigAmount paise={atStart.billablePaise} />
            <Caption>
              {all} for {countOf(atStart.billablePayerCount, 'payer')}
            </Caption>
          </Card>
          <Group>
            <InvoiceDateRow
              day={day}
              onChange={setDay}
              fault={dateFault && day === triedDay ? dateFault.message : null}
            />
          </Group>
          <Body color="$inkSoft">
            Each payer gets an invoice, or several if their goods are taxed differently.
            An issued invoice cannot be changed, so add any detention or deductions first.
            Drafts that you saved are left alone.
          </Body>
          {leftOut > 0 && (
            <Banner
              title={`${countOf(leftOut, 'consignment')} will stay unbilled`}
              message={`Goods with no charge, or whose payer cannot be invoiced, are left out. The list marks them.${isCut ? ' So are goods picked up after this date.' : ''}`}
            />
          )}
          <Button
            label="Issue invoices"
            disabled={day === null || !toBill?.billableCount}
            onPress={begin}
          />
        </>
      ) : (
        <>
          {!isInDoubt && (
            <Card gap="$near" padding="$margin">
              <Caption>{invoices}, with GST</Caption>
              <BigAmount paise={billed.totalPaise} />
              <ProgressBar
                label="Billed"
                tone={state === 'done' ? 'good' : 'marigold'}
                share={
                  state === 'done' ? 1 : billed.consignmentCount / atStart.billableCount
                }
              />
              <Caption role="status">
                {groupDigits(String(billed.consignmentCount))} of {all} billed
              </Caption>
            </Card>
          )}
          {state === 'stopped' && (
            <Banner
              tone={error ? 'fault' : 'waiting'}
              title={error ? messageOf(error) : 'Stopped'}
              message="What is billed stays billed. Going on bills only the rest."
              {...(isInDoubt && IN_DOUBT)}
            />
          )}
          {isBusy && (
            <Button
              kind="secondary"
              label="Stop"
              busy={state === 'stopping'}
              onPress={stop}
            />
          )}
          {state === 'stopped' && <Button label="Go on" onPress={start} />}
          {state === 'done' && (
            <Column gap="$near">
              <Button
                kind="secondary"
                icon={Printer}
                label={
                  dated === serverToday()
                    ? 'Print today’s invoices'
                    : `Print invoices of ${formatDay(dated)}`
                }
                busy={print.busy}
                onPress={print.run}
              />
              <Button label="See invoices" onPress={onDone} />
            </Column>
          )}
        </>
      )}
    </Sheet>
  );
}
