import type { BillingRun, BillingStep } from '@lorrybook/domain/invoices/billing-calls';
import { useEffect, useRef, useState } from 'react';
import { v4 } from 'uuid';
import { billNext } from '@/actions/invoices';
import { refreshEverything } from '@/api/refresh';

const NOTHING_YET: BillingStep = {
  invoiceCount: 0,
  consignmentCount: 0,
  totalPaise: 0,
  done: false,
};

interface BillingProgress {
  /** The steps so far, added up. */
  billed: BillingStep;
  state: 'ready' | 'running' | 'stopping' | 'stopped' | 'done';
  /** Why it stopped, unless the user stopped it. */
  error: unknown;
  start: () => Promise<void>;
  stop: () => void;
}

/** Bills step by step. Each step is whole on the server, so a run can stop and go on later. */
export function useBillingRun(body: BillingRun): BillingProgress {
  const [billed, setBilled] = useState(NOTHING_YET);
  const [state, setState] = useState<BillingProgress['state']>('ready');
  const [error, setError] = useState<unknown>(null);
  const wanted = useRef(false);
  // Kept until its step is answered, so that going on learns what an unanswered one billed.
  const stepId = useRef(v4());
  useEffect(
    () => () => {
      wanted.current = false;
    },
    []
  );

  const start = async (): Promise<void> => {
    if (wanted.current) return;
    wanted.current = true;
    setState('running');
    setError(null);
    let done = false;
    try {
      while (wanted.current && !done) {
        const step = await billNext({ ...body, id: stepId.current });
        stepId.current = v4();
        done = step.done;
        setBilled((before) => ({
          invoiceCount: before.invoiceCount + step.invoiceCount,
          consignmentCount: before.consignmentCount + step.consignmentCount,
          totalPaise: before.totalPaise + step.totalPaise,
          done: step.done,
        }));
      }
    } catch (failure) {
      setError(failure);
    }
    wanted.current = false;
    setState(done ? 'done' : 'stopped');
    void refreshEverything();
  };
  const stop = (): void => {
    wanted.current = false;
    setState('stopping');
  };
  return { billed, state, error, start, stop };
}
