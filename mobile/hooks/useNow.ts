import { useEffect, useReducer } from 'react';
import { serverNow } from '@/api/clock';

const TICK_MS = 20_000;

/** The server's time, for a component that shows an age and has to keep it true. */
export function useNow(): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return serverNow();
}
