import type { Call } from '@lorrybook/domain/api/call';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import type { StoredJob } from '@/outbox/job';
import { withQueuedStatus, withQueuedSteps } from './trip-jobs';

const at = '2027-01-06T04:30:00.000Z';
const leg = (id: string) => ({
  id,
  status: 'assigned',
  outcome: null,
  loadedAt: null,
  note: '',
  destCity: id,
  weightKg: 30,
  collectPaise: 500,
  consignor: { name: 'Shah' },
  consignee: { name: 'Naik' },
});
const planned = {
  id: 'trip',
  status: 'planned',
  startedAt: null,
  consignments: [leg('near'), leg('far')],
  takenOff: [],
} as unknown as TripDetail;

function job(id: string, call: Call, on: string, body: object = {}): StoredJob {
  const needs = id === 'start' ? [] : ['start'];
  return {
    id,
    call,
    input: { params: { id: on }, body: { at, ...body } },
    needs,
    state: 'waiting',
  } as StoredJob;
}
const start = job('start', tripCalls.start, 'trip', { consignmentIds: ['near', 'far'] });
const day = [
  start,
  job('arrive', tripCalls.arrive, 'trip', { consignmentIds: ['near'] }),
  job('proof', podCalls.create, 'near'),
  job('attempt', tripCalls.attempt, 'trip', { consignmentId: 'far', reason: 'Closed' }),
  job('end', tripCalls.end, 'trip', { reason: 'Dark' }),
];

test('each queued step shows as done', () => {
  const after = (steps: number) => {
    const { status, consignments } = withQueuedSteps(planned, day.slice(0, steps));
    return [status, ...consignments.map((each) => each.status)].join(' ');
  };
  expect([0, 1, 2, 3, 4, 5].map(after)).toEqual([
    'planned assigned assigned',
    'running in_transit in_transit',
    'running arrived in_transit',
    'running delivered in_transit',
    'running delivered arrived',
    'completed delivered',
  ]);
  expect(withQueuedSteps(planned, day)).toMatchObject({
    deliveredCount: 1,
    consignments: [{ collectPaise: 0 }],
    takenOff: [{ id: 'far', outcome: 'unloaded' }],
  });
});

test('steps that the server already shows change nothing when applied again', () => {
  for (let sent = 0; sent <= day.length; sent++) {
    const fetched = withQueuedSteps(planned, day.slice(0, sent));
    expect(withQueuedSteps(fetched, day)).toEqual(withQueuedSteps(planned, day));
  }
});

test('a refused Start undoes the steps that wait for it', () => {
  const jobs = [{ ...start, state: 'refused' as const }, ...day.slice(1)];
  expect(withQueuedSteps(planned, jobs)).toBe(planned);
});

test('goods that the office added meanwhile do not leave with a queued Start', () => {
  const fetched = {
    ...planned,
    consignments: [...planned.consignments, leg('late')],
  } as TripDetail;
  expect(withQueuedSteps(fetched, [start]).takenOff).toMatchObject([
    { id: 'late', status: 'assigned', outcome: 'removed' },
  ]);
});

test('a list’s row takes its own trip’s steps, and no other’s', () => {
  expect(withQueuedStatus(planned, day).status).toBe('completed');
  expect(withQueuedStatus({ ...planned, id: 'other' }, day).status).toBe('planned');
});

test('a list’s row counts each consignment that was delivered offline, once', () => {
  const row = { ...planned, consignmentCount: 3, deliveredCount: 0 };
  const proofs = ['a', 'b', 'b', 'c'].map((id, index) => ({
    ...job(`proof ${index}`, podCalls.create, id),
    display: { id, tripId: 'trip' },
  }));
  expect(withQueuedStatus(row, proofs.slice(0, 3)).deliveredCount).toBe(2);
  expect(withQueuedStatus(row, proofs).deliveredCount).toBe(3);
  expect(withQueuedStatus({ ...row, id: 'other' }, proofs).deliveredCount).toBe(0);
});
