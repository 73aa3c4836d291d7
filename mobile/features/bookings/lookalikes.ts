import { tidyGstin } from '@lorrybook/domain/india/gstin';
import { tidyPhone } from '@lorrybook/domain/india/phone';
import { uniqueBy } from '@lorrybook/domain/lists';
import { type Party, partyCalls } from '@lorrybook/domain/parties/calls';
import { lookalikes, type Traits } from '@lorrybook/domain/parties/likeness';
import { useEffect, useState } from 'react';
import { read } from '@/api/client';
import { isOnline } from '@/api/connection';
import { savedItems } from '@/api/saved-items';
import { within } from '@/lib/within';
import { isJobOf } from '@/outbox/job';
import { unsentJobs } from '@/outbox/jobs';

const MOST_OFFERED = 3;
const PATIENCE_MS = 1_500;
const PAUSE_MS = 250;

type Typed = Traits & { id: string };

/** Among the server's parties and the device's own. A twin that is missed for want of an answer is caught when it is sent. */
export async function findLookalikes({ id, ...typed }: Typed): Promise<Party[]> {
  const query = {
    name: typed.name.trim(),
    phone: tidyPhone(typed.phone),
    gstin: tidyGstin(typed.gstin ?? ''),
  };
  const answer = isOnline()
    ? await within(
        PATIENCE_MS,
        read(partyCalls.alike, { query }).catch(() => undefined)
      )
    : undefined;
  const queued = unsentJobs().flatMap((job) =>
    isJobOf(job, partyCalls.create) && job.id !== id ? (job.display as Party) : []
  );
  const saved = answer?.items ?? savedItems<Party>(partyCalls.list, partyCalls.recent);
  const known = uniqueBy([...saved, ...queued], (party) => party.id);
  return lookalikes(query, known).slice(0, MOST_OFFERED);
}

/** The same, each time that typing pauses. */
export function useLookalikes({ id, name, phone, gstin }: Typed): Party[] {
  const [found, setFound] = useState<Party[]>([]);
  useEffect(() => {
    let current = true;
    const timer = setTimeout(async () => {
      const parties = await findLookalikes({ id, name, phone, gstin });
      if (current) setFound(parties);
    }, PAUSE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [id, name, phone, gstin]);
  return found;
}
