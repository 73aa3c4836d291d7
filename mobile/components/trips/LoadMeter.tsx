import { t, tCount } from '@lorrybook/domain/language/translate';
import { type Cargo, weightAboard } from '@lorrybook/domain/trips/load';
import { formatKg } from '@lorrybook/domain/words';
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
  const weight = limit
    ? t('{weight} of {limit}', { weight: formatKg(weightKg), limit: formatKg(limit) })
    : formatKg(weightKg);
  return (
    <Column gap="$close">
      <Row justifyContent="space-between" gap="$apart">
        <Caption>{tCount(count, '{n} consignment', '{n} consignments')}</Caption>
        <Caption fontFamily="$bold" color={isOver ? '$fault' : '$ink'}>
          {isFullLoad && !limit ? t('Full truck load') : weight}
        </Caption>
      </Row>
      {limit !== undefined && (
        <ProgressBar
          label={t('Load')}
          share={weightKg / limit}
          tone={isOver ? 'fault' : 'marigold'}
        />
      )}
    </Column>
  );
}
