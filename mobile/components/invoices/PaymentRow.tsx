import { IndianRupee } from '@icons/IndianRupee';
import { PiggyBank } from '@icons/PiggyBank';
import { Undo2 } from '@icons/Undo2';
import { METHOD_LABELS, type Payment } from '@lorrybook/domain/invoices/record';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay, indianDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { useMe } from '@/api/session';
import { Button } from '@/components/kit';
import { EntryRow } from './EntryRow';
import { ReversalSheet } from './ReversalSheet';

/** `6 Jan 2027 · Meera Joshi`. */
export function whenAndWho(at: string, name: string | null): string {
  return [formatDay(indianDay(at)), name].filter(Boolean).join(' · ');
}

function wordsFor({
  method,
  amountPaise,
  consignmentId,
  reference,
}: Payment): Record<'kind' | 'title' | 'detail', string> {
  if (method === 'credit') {
    return amountPaise > 0
      ? { kind: 'credit', title: 'Credit used', detail: `From ${reference}` }
      : { kind: 'credit', title: 'Used elsewhere', detail: `On ${reference}` };
  }
  const kind = consignmentId ? 'receipt' : 'payment';
  return { kind, title: `${METHOD_LABELS[method]} ${kind}`, detail: reference };
}

export function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { member } = useMe();
  const [reversing, setReversing] = useState(false);
  const { amountPaise, tdsPaise, reversedAt } = payment;
  const { kind, title, detail } = wordsFor(payment);
  const isCredit = payment.method === 'credit';
  return (
    <>
      <EntryRow
        icon={reversedAt ? Undo2 : isCredit ? PiggyBank : IndianRupee}
        title={title}
        paise={amountPaise}
        tone={amountPaise < 0 ? undefined : 'good'}
        struck={reversedAt !== null}
        lines={[
          whenAndWho(payment.at, payment.byName),
          tdsPaise > 0 && `With TDS of ${formatRupees(tdsPaise)}`,
          detail,
          reversedAt &&
            `Reversed ${whenAndWho(reversedAt, payment.reversedByName)}: ${payment.reversalReason}`,
        ]}
        action={
          member.role === 'admin' &&
          !reversedAt && (
            <Button
              kind="plain"
              size="small"
              label="Reverse"
              spokenLabel={`Reverse the ${kind} of ${formatRupees(Math.abs(amountPaise))}`}
              onPress={() => setReversing(true)}
            />
          )
        }
      />
      {reversing && (
        <ReversalSheet
          paymentId={payment.id}
          isCredit={isCredit}
          onClose={() => setReversing(false)}
        />
      )}
    </>
  );
}
