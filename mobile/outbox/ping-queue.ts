import { Refusal } from '@lorrybook/domain/api/problem';
import { type PingReceipt, trackingCalls } from '@lorrybook/domain/tracking/calls';
import { ServerFault } from '../api/errors';
import { FAULTS_WHEN_STUCK, type StoredJob, startedTripOf } from './job';
import type { Task } from './lane';
import { openPingStore, type PingStore } from './ping-store';
import { keyPrefix, type Ports, readOne } from './ports';

/** A batch gets the time that it needs over 2G. */
const BASE_TIMEOUT_MS = 20_000;
const TIMEOUT_PER_PING_MS = 200;

export interface PingState {
  /** How many pings wait, by trip. */
  pings: Record<string, number>;
  /** By trip, why the server turned down a whole batch. Those pings stay on the device. */
  refusedPings: Record<string, string>;
  /** By trip, what the server says each time that it fails on the batch. It is still tried. */
  stuckPings: Record<string, string>;
  /** Trips that the server said were no longer running. */
  endedTrips: string[];
  /** Single pings that the server found impossible, and the last reason that it gave. */
  dropped?: { count: number; reason: string };
}

interface PingQueue extends Pick<PingStore, 'add' | 'discard' | 'reload'> {
  state: () => PingState;
  tasks: (jobs: StoredJob[]) => Task[];
  retry: (tripId: string) => void;
  dismissDropped: () => Promise<void>;
}

function isUnsentStart(job: StoredJob, tripId: string): boolean {
  return job.state !== 'sent' && startedTripOf(job) === tripId;
}

export async function openPingQueue(
  ports: Ports,
  onChange: () => void
): Promise<PingQueue> {
  const store = await openPingStore(ports, onChange);
  const droppedKey = keyPrefix(ports.memberId, 'dropped');
  const refused = new Map<string, string>();
  const faults = new Map<string, { count: number; detail: string }>();
  const ended = new Set<string>();
  let dropped = await readOne<PingState['dropped']>(ports.storage, droppedKey);

  async function upload(tripId: string): Promise<void> {
    const { pings, clear } = await store.oldestBatch(tripId);
    if (pings.length === 0) return;
    const { rejected, running } = (await ports.send({
      call: trackingCalls.sendPings,
      params: { id: tripId },
      body: { pings },
      expects: 'json',
      timeoutMs: BASE_TIMEOUT_MS + pings.length * TIMEOUT_PER_PING_MS,
    })) as PingReceipt;
    faults.delete(tripId);
    if (!running) ended.add(tripId);
    if (rejected[0]) {
      dropped = {
        count: (dropped?.count ?? 0) + rejected.length,
        reason: rejected[0].reason,
      };
      await ports.storage.setItem(droppedKey, JSON.stringify(dropped));
    }
    await clear();
  }

  async function uploadOrPark(tripId: string): Promise<void> {
    try {
      await ports.lock(`${ports.memberId}/pings`, () => upload(tripId));
    } catch (error) {
      if (error instanceof ServerFault) {
        const count = (faults.get(tripId)?.count ?? 0) + 1;
        faults.set(tripId, { count, detail: error.message });
        onChange();
      }
      if (!(error instanceof Refusal)) throw error;
      faults.delete(tripId);
      refused.set(tripId, error.message);
      onChange();
    }
  }

  return {
    add: store.add,
    reload: store.reload,
    state: () => ({
      pings: store.counts(),
      refusedPings: Object.fromEntries(refused),
      stuckPings: Object.fromEntries(
        [...faults]
          .filter(([, { count }]) => count >= FAULTS_WHEN_STUCK)
          .map(([tripId, { detail }]) => [tripId, detail])
      ),
      endedTrips: [...ended],
      dropped,
    }),
    tasks: (jobs) =>
      Object.keys(store.counts())
        .filter((id) => !refused.has(id) && !jobs.some((job) => isUnsentStart(job, id)))
        .map((id) => ({ key: id, run: () => uploadOrPark(id) })),
    retry: (tripId) => {
      ended.delete(tripId);
      refused.delete(tripId);
      onChange();
    },
    discard: async (tripId) => {
      await store.discard(tripId);
      faults.delete(tripId);
      refused.delete(tripId);
      onChange();
    },
    dismissDropped: async () => {
      await ports.storage.removeItem(droppedKey);
      dropped = undefined;
      onChange();
    },
  };
}
