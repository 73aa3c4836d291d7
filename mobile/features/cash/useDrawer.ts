import { dayBookCalls } from '@lorrybook/domain/cash/calls';
import { addDays } from '@lorrybook/domain/time';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';

/** The cash that a branch holds now. Tomorrow's book has what came after today was closed. */
export function useDrawer(branchId: string | undefined): number | undefined {
  return useCall(
    dayBookCalls.read,
    { query: { branchId: branchId ?? '', day: addDays(serverToday(), 1) } },
    { enabled: Boolean(branchId), saved: false }
  ).data?.closingPaise;
}
