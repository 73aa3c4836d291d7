import { Printer } from '@icons/Printer';
import { counterCalls } from '@lorrybook/domain/counter/calls';
import { moneyReceiptPaper } from '@lorrybook/domain/documents/money-receipt';
import type { ReactNode } from 'react';
import { read } from '@/api/client';
import { Button, type ButtonProps, useAction } from '@/components/kit';
import { printOrShare } from '@/features/bookings/printing';

export function MoneyReceiptButton({
  id,
  kind,
}: { id: string } & Pick<ButtonProps, 'kind'>): ReactNode {
  const print = useAction(async () =>
    printOrShare(moneyReceiptPaper(await read(counterCalls.receipt, { params: { id } })))
  );
  return (
    <Button
      kind={kind}
      icon={Printer}
      label="Money receipt"
      busy={print.busy}
      onPress={print.run}
    />
  );
}
