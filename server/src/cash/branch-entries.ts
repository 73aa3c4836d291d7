import { brokenRule, found, invalidField } from '@lorrybook/domain/api/problem';
import { type BranchEntry, isAdminMove } from '@lorrybook/domain/cash/input';
import { forbidden } from '../auth/access';
import { readBranch } from '../company/branches';
import { lockRow } from '../db/lock-row';
import { branches } from '../db/schema/company';
import type { MemberWork } from '../db/work';
import type { Entry } from '../ledger/entry';
import { drawerEntry } from '../ledger/kinds/cash-moves';
import { expenseEntry } from '../ledger/kinds/expense';
import { post } from '../ledger/post';
import { paidAt } from './dating';
import { hasOpeningFigure } from './day-book';

async function entryFor(
  work: MemberWork,
  branchId: string,
  input: BranchEntry
): Promise<Entry> {
  const { id, amountPaise, note, move, method } = input;
  const moved = { id, amountPaise, note, branchId, at: paidAt(work, input) };
  switch (move) {
    case 'expense':
      return expenseEntry({ ...moved, method }, found(input.head, 'Head'));
    case 'to_bank':
    case 'from_bank':
      return drawerEntry('remittance', moved, move === 'to_bank' ? -1 : 1, {
        account: 'bank',
      });
    case 'to_branch': {
      const { id: holderId } = await readBranch(work, found(input.toBranchId, 'Branch'));
      if (holderId === branchId)
        throw invalidField('toBranchId', 'Choose another branch');
      return drawerEntry('remittance', moved, -1, { account: 'branch_cash', holderId });
    }
    case 'short':
    case 'over':
      return drawerEntry('cash_difference', moved, move === 'short' ? -1 : 1, {
        account: 'cash_difference',
      });
    case 'opening':
      await lockRow(work, branches, branchId, 'Branch');
      if (await hasOpeningFigure(work, branchId)) {
        throw brokenRule(
          'has_opening_figure',
          'This branch has its opening figure. Reverse that one first.'
        );
      }
      return drawerEntry('cash_opening', moved, 1, { account: 'opening' });
  }
}

export async function enterAtBranch(
  work: MemberWork,
  branchId: string,
  input: BranchEntry
): Promise<void> {
  if (isAdminMove(input.move) && work.member.role !== 'admin') throw forbidden('admin');
  await readBranch(work, branchId);
  await post(work, [await entryFor(work, branchId, input)]);
}
