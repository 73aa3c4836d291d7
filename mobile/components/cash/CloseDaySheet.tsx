import { countDoubt, describeCount } from '@lorrybook/domain/cash/doubts';
import { newCloseSchema } from '@lorrybook/domain/cash/input';
import type { DayBook } from '@lorrybook/domain/cash/record';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { closeDay } from '@/actions/cash';
import {
  AmountField,
  FormSheet,
  Group,
  TextField,
  useSchemaForm,
  ValueRow,
} from '@/components/kit';

export function CloseDaySheet({
  book,
  onClose,
}: {
  book: DayBook;
  onClose: () => void;
}): ReactNode {
  const { branchId, day, closingPaise } = book;
  const [id] = useState(() => newId());
  const form = useSchemaForm(newCloseSchema, { id, branchId, day, note: '' });
  const { control } = form;
  const counted = useWatch({ control, name: 'countedPaise' });
  return (
    <FormSheet
      title={`Close ${formatDay(day)}`}
      action="Close the day"
      form={form}
      doubtsOf={({ countedPaise }) => [countDoubt(countedPaise, closingPaise)]}
      onSave={(body) => closeDay({ ...body, closingPaise })}
      onClose={onClose}
    >
      <AmountField control={control} name="countedPaise" label="Cash counted" autoFocus />
      <Group note="What is entered for this day afterwards shows as late on the next open day.">
        <ValueRow label="By the book" value={formatRupees(closingPaise)} />
        {Number.isInteger(counted) && (
          <ValueRow
            label="Difference"
            value={describeCount(counted, closingPaise)}
            tone={counted === closingPaise ? 'good' : 'fault'}
          />
        )}
        <TextField control={control} name="note" label="Note" placeholder="Optional" />
      </Group>
    </FormSheet>
  );
}
