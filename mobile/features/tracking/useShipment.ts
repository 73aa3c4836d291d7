import { readLabel } from '@lorrybook/domain/bookings/tracking-link';
import {
  type Matches,
  publicCalls,
  type Shipment,
} from '@lorrybook/domain/tracking/public';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { connectLive } from '@/api/live';
import { useCall } from '@/api/queries';

type Sighting = Pick<Shipment, 'lastCity' | 'lastSeenAt'>;

interface Tracked {
  query: UseQueryResult<Shipment | Matches>;
  shipment: Shipment | undefined;
  /** It was asked for by its link, which may be from a label whose booking is not synced yet. */
  isByLink: boolean;
}

/** Looks up a typed number or a pasted link, and keeps the answer live. */
export function useShipment(text: string, company: string | undefined): Tracked {
  const target = readLabel(text);
  const linkedId = target && 'id' in target ? target.id : undefined;
  const number = linkedId ?? (target && 'number' in target ? target.number : '-');
  const input = { params: { number }, query: { company } };
  const query = useCall(publicCalls.track, input, { saved: false });
  const { data, refetch } = query;
  const found = data && 'id' in data ? data : undefined;
  const consignmentId = found?.id ?? linkedId;
  const [seen, setSeen] = useState<Sighting>();

  useEffect(() => {
    if (!consignmentId) return;
    return connectLive({
      greet: async () => ({ type: 'follow', consignmentId }),
      onMessage(message) {
        if (message.type === 'seen') setSeen(message);
        if (message.type !== 'ready' && message.type !== 'changed') return;
        setSeen(undefined);
        void refetch();
      },
    }).close;
  }, [consignmentId, refetch]);

  const isNewer = (seen?.lastSeenAt ?? '') > (found?.lastSeenAt ?? '');
  const shipment = found && isNewer ? { ...found, ...seen } : found;
  return { query, shipment, isByLink: linkedId !== undefined };
}
