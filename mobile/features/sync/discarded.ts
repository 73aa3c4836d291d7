import { MAX_WRITES_ASKED, writeCalls } from '@lorrybook/domain/api/writes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { read } from '@/api/client';
import { refreshEverything } from '@/api/refresh';
import { useSession } from '@/api/session';
import { currentOutbox } from '@/outbox/current';
import type { StoredJob } from '@/outbox/job';
import { createTurns, readOne } from '@/outbox/ports';
import { withTabLock } from '@/platform/other-tabs';

// A job whose reply was lost looks unsent. So what is discarded is remembered until the server
// has said whether it has it, and then until the user has been told.

export type Discarded = Pick<StoredJob, 'id' | 'label' | 'call'> & { hadArrived?: true };

export const useDiscarded = create<Discarded[]>(() => []);

const inTurn = createTurns(withTabLock, 'discarded');

function changeDiscarded(
  change: (all: Discarded[]) => Discarded[]
): Promise<Discarded[]> {
  return inTurn(async () => {
    const key = `discarded/${useSession.getState().me?.member?.id}`;
    const before = (await readOne<Discarded[]>(AsyncStorage, key)) ?? [];
    const all = change(before);
    if (all !== before) await AsyncStorage.setItem(key, JSON.stringify(all));
    useDiscarded.setState(all, true);
    return all;
  });
}

/** With no answer from the server, they are asked about the next time. */
export async function checkDiscarded(): Promise<void> {
  const ids = (await changeDiscarded((all) => all))
    .flatMap(({ id, hadArrived }) => (hadArrived ? [] : id))
    .slice(0, MAX_WRITES_ASKED);
  if (ids.length === 0) return;
  // One of them may be on its way just now.
  await (await currentOutbox()).flush();
  const answer = await read(writeCalls.arrived, { query: { ids: ids.join() } }).catch(
    () => undefined
  );
  if (!answer) return;
  await changeDiscarded((all) =>
    all.flatMap((each) => {
      if (answer.ids.includes(each.id)) return { ...each, hadArrived: true };
      return ids.includes(each.id) ? [] : each;
    })
  );
  if (answer.ids.length > 0) await refreshEverything();
}

export async function rememberDiscarded(jobs: StoredJob[]): Promise<void> {
  await changeDiscarded((all) => [
    ...all,
    ...jobs.map(({ id, label, call }) => ({ id, label, call })),
  ]);
  checkDiscarded().catch(console.warn);
}

export async function forgetDiscarded(id: string): Promise<void> {
  await changeDiscarded((all) => all.filter((each) => each.id !== id));
}
