import { Printer } from '@icons/Printer';
import type {
  UnbilledFilter,
  UnbilledTotal,
} from '@lorrybook/domain/invoices/billing-calls';
import { groupDigits } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { Unanswered } from '@/api/errors';
import {
  Banner,
  Body,
  Button,
  Caption,
  Card,
  Column,
  ProgressBar,
  Sheet,
  useAction,
} from '@/components/kit';
import { printInvoices } from '@/features/invoices/exports';
import { useBillingRun } from '@/features/invoices/useBillingRun';
import { messageOf } from '@/lib/errors';
import { BigAmount } from './amounts';
import { OfflineNote } from './OfflineNote';

const IN_DOUBT = {
  title: 'No answer came',
  message:
    'The last step may have issued its invoices. Go on to find out: nothing is billed twice.',
};

interface BillEveryoneSheetProps {
  filter: UnbilledFilter;
  total: UnbilledTotal;
  onDone: () => void;
  onClose: () => void;
}

export function BillEveryoneSheet({
  filter,
  total,
  onDone,
  onClose,
}: BillEveryoneSheetProps): ReactNode {
  // The live total shrinks as the run goes on, and progress needs the one that it began with.
  const [atStart] = useState(total);
  const { billed, state, error, start, stop } = useBillingRun(filter);
  const print = useAction(() =>
    printInvoices({ from: serverToday(), to: serverToday() })
  );
  const all = countOf(atStart.billableCount, 'consignment');
  const invoices = countOf(billed.invoiceCount, 'invoice');
  const isInDoubt = error instanceof Unanswered;
  const leftOut = atStart.consignmentCount - atStart.billableCount;
  const isBusy = state === 'running' || state === 'stopping';
  return (
    <Sheet title="Bill everyone" onClose={onClose}>
      {state === 'ready' ? (
        <>
          <OfflineNote />
          <Card gap="$tight" padding="$margin">
            <Caption>Before GST</Caption>
            <BigAmount paise={atStart.billablePaise} />
            <Caption>
              {all} for {countOf(atStart.billablePayerCount, 'payer')}
            </Caption>
          </Card>
          <Body color="$inkSoft">
            Each payer gets an invoice dated {formatDay(serverToday())}, or one for each
            place of supply. An issued invoice cannot be changed, so add any detention or
            deductions first. Drafts that you saved are left alone.
          </Body>
          {leftOut > 0 && (
            <Banner
              title={`${countOf(leftOut, 'consignment')} will stay unbilled`}
              message="Goods with no charge, or whose payer cannot be invoiced, are left out. The list marks them."
            />
          )}
          <Button label="Issue invoices" onPress={start} />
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
                label="Print today’s invoices"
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
