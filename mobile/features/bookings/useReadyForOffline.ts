import { MINUTE_MS } from '@lorrybook/domain/time';
import { useEffect } from 'react';
import { keepBranches } from '@/api/branches';
import { keepRegulars } from '@/api/parties';
import { keepRatesFrom } from '@/api/rates';
import { useMe } from '@/api/session';

/** The device's cache lets its oldest answers go, so on a busy day these are renewed. */
const RENEW_MS = 10 * MINUTE_MS;

/** Keeps what the booking form needs on the device: the branch's parties and rates, and the other branches. */
export function useReadyForOffline(): void {
  const { id, city } = useMe().branch;
  useEffect(() => {
    const keep = (): void => {
      void keepRegulars(id);
      void keepBranches();
      void keepRatesFrom(city);
    };
    keep();
    const timer = setInterval(keep, RENEW_MS);
    return () => clearInterval(timer);
  }, [id, city]);
}
