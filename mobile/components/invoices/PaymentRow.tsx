import { IndianRupee } from '@icons/IndianRupee';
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

export function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { member } = useMe();
  const [reversing, setReversing] = useState(false);
  const { amountPaise, tdsPaise, reversedAt } = payment;
  const kind = payment.consignmentId ? 'receipt' : 'payment';
  return (
    <>
      <EntryRow
        icon={reversedAt ? Undo2 : IndianRupee}
        title={`${METHOD_LABELS[payment.method]} ${kind}`}
        paise={amountPaise}
        tone="good"
        struck={reversedAt !== null}
        lines={[
          whenAndWho(payment.at, payment.byName),
          tdsPaise > 0 && `With TDS of ${formatRupees(tdsPaise)}`,
          payment.reference,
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
              spokenLabel={`Reverse the ${kind} of ${formatRupees(amountPaise)}`}
              onPress={() => setReversing(true)}
            />
          )
        }
      />
      {reversing && (
        <ReversalSheet
          payment={{ ...payment, isPart: payment.spreadId !== null }}
          onClose={() => setReversing(false)}
        />
      )}
    </>
  );
}
