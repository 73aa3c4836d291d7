import { Check } from '@icons/Check';
import { Pencil } from '@icons/Pencil';
import { type Counts, excessOf, shortOf } from '@lorrybook/domain/godown/tally';
import { t, tCount } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import {
  Badge,
  Caption,
  Card,
  Column,
  Pill,
  Row,
  Spread,
  Strong,
} from '@/components/kit';
import type { Lot, Mark } from '@/features/godown/counting';

export function differenceLabel(counts: Counts): string {
  const [short, damaged, excess] = [
    shortOf(counts),
    counts.damagedCount,
    excessOf(counts),
  ];
  return [
    short > 0 && t('{n} short', { n: short }),
    damaged > 0 && t('{n} damaged', { n: damaged }),
    excess > 0 && t('{n} excess', { n: excess }),
  ]
    .filter(Boolean)
    .join(', ');
}

interface LotCardProps {
  lot: Lot;
  mark: Mark | undefined;
  onTick: () => void;
  onCount: () => void;
}

/** One line of the challan. A tap ticks it as correct. */
export function LotCard({ lot, mark, onTick, onCount }: LotCardProps): ReactNode {
  const { leg, number, expectedCount } = lot;
  const difference = mark && differenceLabel({ ...mark, expectedCount });
  const packages =
    expectedCount > 0 && tCount(expectedCount, '{n} package', '{n} packages');
  return (
    <Row gap="$near">
      <Column flex={1}>
        <Card
          gap="$hair"
          paddingVertical="$easy"
          checked={Boolean(mark)}
          onPress={onTick}
        >
          <Spread>
            <Strong>{number}</Strong>
            {difference ? (
              <Badge label={difference} tone="fault" />
            ) : (
              mark && <Badge label={t('Correct')} tone="good" icon={Check} />
            )}
          </Spread>
          <Caption numberOfLines={1}>
            {leg
              ? [packages, leg.destCity, leg.consignee.name].filter(Boolean).join(' · ')
              : 'Not on the challan'}
          </Caption>
        </Card>
      </Column>
      <Pill icon={Pencil} label={t('Count {number}', { number })} onPress={onCount} />
    </Row>
  );
}
