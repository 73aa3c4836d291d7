import { Eraser } from '@icons/Eraser';
import { IndianRupee } from '@icons/IndianRupee';
import { PiggyBank } from '@icons/PiggyBank';
import { Undo2 } from '@icons/Undo2';
import { METHOD_LABELS, type Payment } from '@lorrybook/domain/invoices/record';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay, indianDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { useMe } from '@/api/session';
import { Button, type Icon } from '@/components/kit';
import { EntryRow } from './EntryRow';
import { ReversalSheet, type Reversed } from './ReversalSheet';

/** `6 Jan 2027 · Meera Joshi`. */
export function whenAndWho(at: string, name: string | null): string {
  return [formatDay(indianDay(at)), name].filter(Boolean).join(' · ');
}

interface Words extends Record<'kind' | 'title' | 'detail', string> {
  thing: Reversed['thing'];
  icon: Icon;
}

function wordsFor({ method, amountPaise, consignmentId, reference }: Payment): Words {
  if (method === 'credit') {
    const [title, end] =
      amountPaise > 0 ? ['Credit used', 'From'] : ['Used elsewhere', 'On'];
    return {
      thing: 'Credit',
      kind: 'credit',
      icon: PiggyBank,
      title,
      detail: `${end} ${reference}`,
    };
  }
  if (method === 'write_off') {
    return {
      thing: 'Write-off',
      kind: 'write-off',
      icon: Eraser,
      title: 'Written off',
      detail: reference,
    };
  }
  const isRefund = amountPaise < 0;
  const kind = isRefund ? 'refund' : consignmentId ? 'receipt' : 'payment';
  const title = `${METHOD_LABELS[method]} ${kind}`;
  return {
    thing: isRefund ? 'Refund' : 'Payment',
    kind,
    icon: IndianRupee,
    title,
    detail: reference,
  };
}

export function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { member } = useMe();
  const [reversing, setReversing] = useState(false);
  const { amountPaise, tdsPaise, reversedAt } = payment;
  const { thing, kind, icon, title, detail } = wordsFor(payment);
  return (
    <>
      <EntryRow
        icon={reversedAt ? Undo2 : icon}
        title={title}
        paise={amountPaise}
        tone={amountPaise < 0 || thing === 'Write-off' ? undefined : 'good'}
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
          thing={thing}
          onClose={() => setReversing(false)}
        />
      )}
    </>
  );
}
