import type { PodCount } from '@lorrybook/domain/hire/calls';
import { podLabel } from '@lorrybook/domain/hire/wording';
import type { ReactNode } from 'react';
import { Badge } from '@/components/kit';

export function PodBadge({ pods }: { pods: PodCount }): ReactNode {
  return (
    <Badge
      label={podLabel(pods)}
      tone={pods.podsBack < pods.podsDue ? 'waiting' : 'good'}
    />
  );
}
