import { Banknote } from '@icons/Banknote';
import { t } from '@lorrybook/domain/language/translate';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import {
  Amount,
  Caption,
  Card,
  Column,
  Group,
  RupeesField,
  SegmentedField,
} from '@/components/kit';
import type { Proof, ProofValues } from '@/features/trips/proof-form';

interface CollectionFieldsProps {
  control: Control<ProofValues, unknown, Proof>;
  duePaise: number;
}

/** The To Pay freight that is taken at the door. */
export function CollectionFields({
  control,
  duePaise,
}: CollectionFieldsProps): ReactNode {
  const payment = useWatch({ control, name: 'payment' });
  const due = formatRupees(duePaise);
  return (
    <Column gap="$near">
      <Card alignItems="center" gap={0}>
        <Caption>{t('To Pay: collect from the receiver')}</Caption>
        <Amount color="$waiting" fontSize={due.length > 12 ? '$longAmount' : '$amount'}>
          {due}
        </Amount>
      </Card>
      <SegmentedField
        control={control}
        name="payment"
        label={t('Paid by')}
        options={[
          { value: 'cash', label: t('Cash') },
          { value: 'upi', label: 'UPI' },
          { value: 'none', label: t('Not paid') },
        ]}
      />
      {payment && payment !== 'none' && (
        <Group>
          <RupeesField
            control={control}
            name="collectedPaise"
            label={t('Collected')}
            icon={Banknote}
            emptyAs={0}
          />
        </Group>
      )}
    </Column>
  );
}
