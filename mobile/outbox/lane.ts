import { TooManyCalls } from '../api/errors';
import type { Clock } from './ports';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 60_000;

export interface Task {
  key: string;
  /** Throws if it should be tried again later. */
  run: () => Promise<void>;
}

interface Lane {
  /** Runs tasks until none is due. Never throws. */
  drain: () => Promise<void>;
  /** Forgets all backoff, as when the connection returns. */
  forgive: () => void;
  close: () => void;
}

/** Runs one task at a time. A task that fails rests twice as long each time, and others pass. */
export function createLane(clock: Clock, readyTasks: () => Task[]): Lane {
  const rests = new Map<string, { waitMs: number; until: number; cancel: () => void }>();
  let draining: Promise<void> | undefined;
  let closed = false;

  function isDue({ key }: Task): boolean {
    const rest = rests.get(key);
    if (!rest) return true;
    // Timers stop while a phone sleeps, and its clock can be set back.
    const left = rest.until - clock.now();
    return left <= 0 || left > rest.waitMs;
  }

  function restAfterFailure(key: string, error: unknown): void {
    const before = rests.get(key);
    before?.cancel();
    if (closed) return;
    const waitMs = Math.max(
      before ? Math.min(before.waitMs * 2, LONGEST_WAIT_MS) : FIRST_WAIT_MS,
      error instanceof TooManyCalls ? error.retryAfterMs : 0
    );
    const rest = {
      waitMs,
      until: clock.now() + waitMs,
      cancel: clock.after(waitMs, () => {
        rest.until = 0;
        void drain();
      }),
    };
    rests.set(key, rest);
  }

  const nextTask = (): Task | undefined =>
    closed ? undefined : readyTasks().find(isDue);

  async function runFrom(first: Task): Promise<void> {
    for (let task: Task | undefined = first; task; task = nextTask()) {
      try {
        await task.run();
        rests.get(task.key)?.cancel();
        rests.delete(task.key);
      } catch (error) {
        restAfterFailure(task.key, error);
      }
    }
    draining = undefined;
  }

  async function drain(): Promise<void> {
    const task = draining ? undefined : nextTask();
    // Begun on the next tick, so that a task which calls drain finds this run.
    if (task) draining = Promise.resolve(task).then(runFrom);
    await draining;
  }

  function forgive(): void {
    for (const { cancel } of rests.values()) cancel();
    rests.clear();
  }

  function close(): void {
    closed = true;
    forgive();
  }

  return { drain, forgive, close };
}
