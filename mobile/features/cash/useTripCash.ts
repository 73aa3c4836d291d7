import { driverCashCalls } from '@lorrybook/domain/cash/calls';
import type { CashEntry, DriverAccount, TripCash } from '@lorrybook/domain/cash/record';
import { sumOf } from '@lorrybook/domain/lists';
import { indianDay } from '@lorrybook/domain/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCall } from '@/api/queries';
import { isJobOf, type StoredJob } from '@/outbox/job';
import { useJobs } from '@/outbox/jobs';

interface Waiting {
  entry: CashEntry;
  tripId: string;
  memberId: string | undefined;
  branchId: string | undefined;
}

function waitingOf(job: StoredJob): Waiting | undefined {
  const { spend, spendWithBill } = driverCashCalls;
  if (job.state === 'refused' || !(isJobOf(job, spend) || isJobOf(job, spendWithBill)))
    return undefined;
  const {
    id,
    head,
    method,
    amountPaise = 0,
    note = '',
    at = '',
    branchId,
    memberId,
  } = job.input.body;
  const entry: CashEntry = {
    ...{ id, head, method, note, at, day: indianDay(at) },
    ...{ cashPaise: -amountPaise, bankPaise: 0, about: '', byName: null },
    ...{ isReversal: false, isReversed: false, canReverse: false, hasBill: false },
    purpose: 'expense',
  };
  return { entry, tripId: job.input.params.id, memberId, branchId };
}

interface TripCashView {
  query: UseQueryResult<TripCash>;
  /** The chosen driver's account, less what he has spent that still waits on this device. */
  driver: DriverAccount | undefined;
  /** His, and the expenses that branches paid. Newest first. */
  rows: { entry: CashEntry; isWaiting: boolean }[];
}

export function useTripCash(id: string, memberId: string | undefined): TripCashView {
  const query = useCall(driverCashCalls.ofTrip, { params: { id } });
  const { drivers = [], paidByBranch = [] } = query.data ?? {};
  const account = drivers.find((each) => each.memberId === memberId) ?? drivers[0];
  const stored = [...(account?.entries ?? []), ...paidByBranch];
  const waiting = useJobs(query.dataUpdatedAt)
    .flatMap((job) => waitingOf(job) ?? [])
    .filter(({ entry }) => !stored.some((each) => each.id === entry.id));
  const his = waiting.filter(
    (each) =>
      !each.branchId &&
      (!account || (each.memberId ?? account.memberId) === account.memberId)
  );
  const isHere = ({ tripId }: Waiting): boolean => tripId === id;
  const spent = (all: Waiting[]): number => -sumOf(all, ({ entry }) => entry.cashPaise);
  const [inAll, here] = [spent(his), spent(his.filter(isHere))];
  const rows = [
    ...stored.map((entry) => ({ entry, isWaiting: false })),
    ...waiting
      .filter((each) => isHere(each) && (each.branchId || his.includes(each)))
      .map(({ entry }) => ({ entry, isWaiting: true })),
  ];
  return {
    query,
    driver: account && {
      ...account,
      balancePaise: account.balancePaise - inAll,
      spentPaise: account.spentPaise + here,
      carriedPaise: account.carriedPaise - (inAll - here),
    },
    rows: rows.sort((one, other) => other.entry.at.localeCompare(one.entry.at)),
  };
}
