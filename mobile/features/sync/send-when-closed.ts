import { restoreSession, useSession } from '@/api/session';
import { currentOutbox, useOutbox } from '@/outbox/current';
import { onWakeUp, wantWakeUps } from '@/platform/wake-ups';
import { canSendMore } from './summary';

let areWanted: boolean | undefined;
let lastChange = Promise.resolve();

/** In turn, since each call reads the system's state before it changes it. */
function setWakeUps(wanted: boolean): Promise<void> {
  if (wanted === areWanted) return lastChange;
  areWanted = wanted;
  lastChange = lastChange
    .then(() => wantWakeUps(wanted))
    .catch((error: unknown) => {
      areWanted = undefined;
      console.warn(error);
    });
  return lastChange;
}

onWakeUp(async () => {
  await restoreSession();
  if (useSession.getState().me?.member) await (await currentOutbox()).flushNow();
  await setWakeUps(canSendMore(useOutbox.getState()));
});

// Asked for as work is saved, since the app can be killed without notice. Only a wake-up
// gives them up, so that a ping every few seconds does not reschedule them.
useOutbox.subscribe((outbox) => {
  if (!areWanted && canSendMore(outbox)) void setWakeUps(true);
});
