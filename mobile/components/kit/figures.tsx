import type { ReactNode } from 'react';
import type { Tone } from '@/theme/palette';
import { Card } from './Card';
import { Column, Row } from './layout';
import { Caption, Strong } from './text';

export interface Summary {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  onPress?: () => unknown;
}

/** Headline figures, two to a line on a phone. One in crores takes a line of its own. */
export function SummaryCards({ items }: { items: readonly Summary[] }): ReactNode {
  return (
    <Row flexWrap="wrap" alignItems="stretch" gap={8}>
      {items.map(({ label, value, detail, tone, onPress }) => (
        <Column
          key={label}
          flexGrow={1}
          flexBasis={Math.max(140, value.length * 12 + 32)}
        >
          <Card gap={2} onPress={onPress} flexGrow={1}>
            <Caption>{label}</Caption>
            <Strong fontSize={20} lineHeight={28} color={`$${tone ?? 'ink'}`}>
              {value}
            </Strong>
            {detail ? <Caption>{detail}</Caption> : null}
          </Card>
        </Column>
      ))}
    </Row>
  );
}

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  share,
  tone = 'marigold',
}: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <Column
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={8}
      borderRadius="$pill"
      overflow="hidden"
      backgroundColor="$line"
    >
      <Column
        width={`${percent}%`}
        height={8}
        borderRadius="$pill"
        backgroundColor={`$${tone}`}
      />
    </Column>
  );
}
