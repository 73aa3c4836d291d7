import { type Cargo, weightAboard } from '@lorrybook/domain/trips/load';
import { countOf, formatKg } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { Caption, Column, ProgressBar, Row } from '@/components/kit';

interface LoadMeterProps {
  load: readonly Cargo[];
  capacityKg: number | null | undefined;
}

export function LoadMeter({ load, capacityKg }: LoadMeterProps): ReactNode {
  const isFullLoad = load.some(({ type }) => type === 'ftl');
  const weightKg = weightAboard(load);
  const limit = capacityKg || undefined;
  const isOver = limit !== undefined && weightKg > limit;
  const count = load.filter(({ status }) => status !== 'delivered').length;
  const weight = formatKg(weightKg) + (limit ? ` of ${formatKg(limit)}` : '');
  return (
    <Column gap="$close">
      <Row justifyContent="space-between" gap="$apart">
        <Caption>{countOf(count, 'consignment')}</Caption>
        <Caption fontFamily="$bold" color={isOver ? '$fault' : '$ink'}>
          {isFullLoad && !limit ? 'Full truck load' : weight}
        </Caption>
      </Row>
      {limit !== undefined && (
        <ProgressBar
          label="Load"
          share={weightKg / limit}
          tone={isOver ? 'fault' : 'marigold'}
        />
      )}
    </Column>
  );
}
