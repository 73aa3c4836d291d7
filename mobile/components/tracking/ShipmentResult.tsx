import { Hourglass } from '@icons/Hourglass';
import { SearchX } from '@icons/SearchX';
import { Refusal } from '@lorrybook/domain/api/problem';
import {
  describeMatch,
  NOT_FOUND_ADVICE,
  NOT_SYNCED_ADVICE,
  WHICH_TRANSPORTER_ADVICE,
} from '@lorrybook/domain/tracking/public';
import { type ReactNode, useState } from 'react';
import { EmptyState, Group, LinkRow, Unavailable } from '@/components/kit';
import { useShipment } from '@/features/tracking/useShipment';
import { ShipmentCard } from './ShipmentCard';

/** The answer for one number or link. Key it by that text. */
export function ShipmentResult({ text }: { text: string }): ReactNode {
  const [company, setCompany] = useState<string>();
  const { query, shipment, isByLink } = useShipment(text, company);
  const { data, error } = query;
  if (shipment) return <ShipmentCard shipment={shipment} />;
  if (data && 'matches' in data) {
    return (
      <Group title="Which transporter?" note={WHICH_TRANSPORTER_ADVICE}>
        {data.matches.map((match) => (
          <LinkRow
            key={match.company}
            label={match.name}
            detail={describeMatch(match)}
            onPress={() => setCompany(match.company)}
          />
        ))}
      </Group>
    );
  }
  if (!(error instanceof Refusal && error.status === 404))
    return <Unavailable query={query} />;
  return isByLink ? (
    <EmptyState icon={Hourglass} title="Not found yet" message={NOT_SYNCED_ADVICE} />
  ) : (
    <EmptyState icon={SearchX} title="Not found" message={NOT_FOUND_ADVICE} />
  );
}
