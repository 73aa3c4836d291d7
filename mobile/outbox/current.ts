import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { accountOf } from '@/api/authorized';
import { exchangeAs } from '@/api/client';
import { onReconnect } from '@/api/connection';
import { Unreachable } from '@/api/errors';
import { refreshOnceQuiet } from '@/api/refresh';
import { useSession } from '@/api/session';
import { onOtherTabWrite, withTabLock } from '@/platform/other-tabs';
import { queuedFiles } from '@/platform/queued-files';
import { readyJobs } from './order';
import { type Outbox, type OutboxState, openOutbox } from './outbox';
import type { Clock } from './ports';

const EMPTY: OutboxState = {
  jobs: [],
  pings: {},
  refusedPings: {},
  stuckPings: {},
  endedTrips: [],
};
/** A backlog is many jobs in a row, and the screens need refreshing only once they pause. */
const BACKLOG_PAUSE_MS = 3_000;

/** The signed-in member's outbox, for screens. */
export const useOutbox = create<OutboxState>(() => EMPTY);

/** By job id, whoever waits for the server's answer or `Refusal`. */
export const verdictListeners = new Map<string, (verdict: unknown) => void>();

const deviceClock: Clock = {
  now: () => Date.now(),
  after: (ms, work) => {
    const timer = setTimeout(work, ms);
    return () => clearTimeout(timer);
  },
};

let current: { memberId: string; opening: Promise<Outbox> } | undefined;

async function open(memberId: string, email: string): Promise<Outbox> {
  const show = (state: OutboxState): void => {
    if (current?.memberId === memberId) useOutbox.setState(state, true);
  };
  const outbox = await openOutbox(
    {
      memberId,
      storage: AsyncStorage,
      files: queuedFiles,
      clock: deviceClock,
      send: (request) => exchangeAs(email, request),
      lock: withTabLock,
      newId: uuid,
    },
    {
      onChange: show,
      onVerdict: ({ id }, verdict) => {
        verdictListeners.get(id)?.(verdict);
        const moreFollow = readyJobs(useOutbox.getState().jobs).length > 0;
        refreshOnceQuiet(moreFollow ? BACKLOG_PAUSE_MS : 0);
      },
    }
  );
  show(outbox.state());
  void outbox.flush();
  return outbox;
}

/** Opened on first use, by a screen or by the location task with no screen at all. */
export function currentOutbox(): Promise<Outbox> {
  const { me } = useSession.getState();
  if (!me?.member) return Promise.reject(new Unreachable('signedOut'));
  if (!current) {
    const opening = open(me.member.id, accountOf(me));
    current = { memberId: me.member.id, opening };
    opening.catch(() => {
      if (current?.opening === opening) current = undefined;
    });
  }
  return current.opening;
}

function withOpenOutbox(work: (outbox: Outbox) => unknown): void {
  current?.opening.then(work).catch(console.warn);
}

export function flushOutbox(): void {
  withOpenOutbox((outbox) => outbox.flushNow());
}

useSession.subscribe(({ me }) => {
  if (!current || current.memberId === me?.member?.id) return;
  withOpenOutbox((outbox) => outbox.close());
  current = undefined;
  useOutbox.setState(EMPTY, true);
});
onReconnect(flushOutbox);
onOtherTabWrite((key) => withOpenOutbox((outbox) => outbox.noticeOtherTab(key)));
