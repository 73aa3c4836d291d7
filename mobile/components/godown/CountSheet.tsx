import { checkCounts, countFields } from '@lorrybook/domain/godown/tally';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import {
  Button,
  FormSheet,
  Group,
  NumberField,
  useSchemaForm,
  ValueRow,
} from '@/components/kit';
import { asExpected, type Lot } from '@/features/godown/counting';
import type { Tally } from '@/features/godown/useTally';

const countSchema = countFields.required().superRefine(checkCounts);

interface CountSheetProps {
  lot: Lot;
  tally: Tally;
  onClose: () => void;
}

export function CountSheet({ lot, tally, onClose }: CountSheetProps): ReactNode {
  const mark = tally.marks[lot.id] ?? asExpected(lot);
  const form = useSchemaForm(countSchema, mark);
  const leaveOut = (): void => {
    if (lot.leg) tally.setComingOff([lot], false);
    else tally.mark(lot, undefined);
    onClose();
  };
  return (
    <FormSheet
      title={lot.number}
      action={t('Save')}
      form={form}
      onSave={(counts) => tally.mark(lot, { ...mark, ...counts })}
      onClose={onClose}
      footer={<Button kind="plain" label={t('Not unloaded here')} onPress={leaveOut} />}
    >
      <Group>
        <ValueRow label={t('On the challan')} value={String(lot.expectedCount)} />
        <NumberField
          whole
          autoFocus
          control={form.control}
          name="receivedCount"
          label={t('Received')}
          emptyAs={0}
        />
        <NumberField
          whole
          control={form.control}
          name="damagedCount"
          label={t('Damaged among them')}
          emptyAs={0}
        />
      </Group>
    </FormSheet>
  );
}
