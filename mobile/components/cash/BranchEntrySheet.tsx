import { drawerDoubt, expenseDoubt } from '@lorrybook/domain/cash/doubts';
import {
  type BranchMove,
  branchEntrySchema,
  isAdminMove,
} from '@lorrybook/domain/cash/input';
import type { DayBook } from '@lorrybook/domain/cash/record';
import { addDays, MINUTE_MS, startOfDay } from '@lorrybook/domain/time';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { enterAtBranch } from '@/actions/cash';
import { useBranches } from '@/api/branches';
import { serverToday } from '@/api/clock';
import { useMe } from '@/api/session';
import {
  AmountField,
  ChoiceField,
  FormSheet,
  Group,
  optionsOf,
  SegmentedField,
  TextField,
  useSchemaForm,
  WhenField,
} from '@/components/kit';
import { useDrawer } from '@/features/cash/useDrawer';
import { BranchField } from './BranchField';
import { headOptions, METHOD_OPTIONS } from './wording';

const MOVES = optionsOf<BranchMove>({
  expense: 'Expense',
  to_bank: 'Cash to the bank',
  from_bank: 'Cash from the bank',
  to_branch: 'Cash to another branch',
  opening: 'Opening figure',
  short: 'Cash short',
  over: 'Cash over',
});
const PAID_OUT: BranchMove[] = ['expense', 'to_bank', 'to_branch', 'short'];

interface BranchEntrySheetProps {
  book: DayBook;
  move: BranchMove;
  onClose: () => void;
}

/** From an earlier day's page, an entry starts at that day's last minute. */
function timeIn({ day }: DayBook): string | undefined {
  if (day >= serverToday()) return undefined;
  return new Date(Date.parse(startOfDay(addDays(day, 1))) - MINUTE_MS).toISOString();
}

export function BranchEntrySheet({
  book,
  move: first,
  onClose,
}: BranchEntrySheetProps): ReactNode {
  const isAdmin = useMe().member.role === 'admin';
  const hasOthers = useBranches().length > 1;
  const [id] = useState(() => newId());
  const form = useSchemaForm(branchEntrySchema, {
    id,
    move: first,
    method: 'cash',
    note: '',
    at: timeIn(book),
  });
  const { control } = form;
  const move = useWatch({ control, name: 'move' });
  const drawer = useDrawer(book.branchId);
  const moves = MOVES.filter(
    ({ value }) =>
      (isAdmin || !isAdminMove(value)) &&
      (hasOthers || value !== 'to_branch') &&
      !(book.hasOpeningFigure && value === 'opening')
  );
  const isExpense = move === 'expense';
  return (
    <FormSheet
      title={`Entry at ${book.branchName}`}
      form={form}
      doubtsOf={({ amountPaise, head, method }) => [
        isExpense && head ? expenseDoubt(head, amountPaise) : null,
        PAID_OUT.includes(move) &&
          (!isExpense || method === 'cash') &&
          drawerDoubt(amountPaise, drawer),
      ]}
      onSave={(body) => enterAtBranch(book.branchId, body)}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amountPaise"
        label="Amount"
        hint={
          move === 'opening'
            ? 'The cash that the drawer held before its first entry here'
            : undefined
        }
        autoFocus
      />
      <Group>
        <ChoiceField control={control} name="move" label="Entry" options={moves} />
        {isExpense && (
          <ChoiceField
            control={control}
            name="head"
            label="Spent on"
            options={headOptions()}
          />
        )}
        {move === 'to_branch' && (
          <BranchField control={control} name="toBranchId" label="To" />
        )}
        <TextField control={control} name="note" label="Note" />
      </Group>
      {isExpense && (
        <SegmentedField
          control={control}
          name="method"
          label="Paid in"
          options={METHOD_OPTIONS}
        />
      )}
      <WhenField control={control} name="at" />
    </FormSheet>
  );
}
