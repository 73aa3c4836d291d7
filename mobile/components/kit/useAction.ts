import { useRef, useState } from 'react';
import { toastFailure, withdrawRetryOffer } from './toast';

interface RunningAction<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
}

/** Runs slow work once at a time, and shows its failure with a way to retry. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => unknown
): RunningAction<Args> {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  // Retry may come many renders later, and must see the screen as it is by then.
  const latestWork = useRef(work);
  latestWork.current = work;

  const run = async (...args: Args): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    withdrawRetryOffer();
    try {
      await latestWork.current(...args);
    } catch (error) {
      toastFailure(error, () => run(...args));
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return { run, busy };
}
