import { Eraser } from '@icons/Eraser';
import { SMALL_WRITE_OFF_PAISE } from '@lorrybook/domain/invoices/payment-calls';
import { formatRupees } from '@lorrybook/domain/money';
import { type ReactNode, useState } from 'react';
import { useMe } from '@/api/session';
import { Chip, Group, Row, RupeesField, TextField } from '@/components/kit';
import type { PaymentForm } from '@/features/invoices/payment-entry';

const USUAL_REASONS = ['Kasar', 'Claim for damage', 'Bad debt'];
const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

/** Offered once a payment leaves something, and never filled in unasked. */
export function WriteOffFields({
  form,
  leftPaise,
}: {
  form: PaymentForm;
  leftPaise: number;
}): ReactNode {
  const isAdmin = useMe().member.role === 'admin';
  const [isOpen, setOpen] = useState(false);
  if (!isOpen) {
    if (leftPaise <= 0 || (!isAdmin && leftPaise > SMALL_WRITE_OFF_PAISE)) return null;
    return (
      <Row>
        <Chip
          label={`Write off ${formatRupees(leftPaise)}`}
          onPress={() => {
            form.setValue('writeOffPaise', leftPaise, { shouldDirty: true });
            setOpen(true);
          }}
        />
      </Row>
    );
  }
  return (
    <>
      <Group note="A write-off settles what will never come. It changes no GST.">
        <RupeesField
          control={form.control}
          name="writeOffPaise"
          label="Written off"
          icon={Eraser}
          emptyAs={0}
        />
        <TextField
          stacked
          control={form.control}
          name="writeOffReason"
          label="Why"
          placeholder="Tap one below, or write your own"
        />
      </Group>
      <Row gap="$near" flexWrap="wrap">
        {USUAL_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('writeOffReason', reason, AS_IF_TYPED)}
          />
        ))}
      </Row>
    </>
  );
}
