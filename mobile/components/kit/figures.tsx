import { chunksOf } from '@lorrybook/domain/lists';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsDesk } from '@/theme/desk';
import type { Tone } from '@/theme/palette';
import { SIZE, SPACE, TEXT } from '@/theme/scale';
import { Card, LevelContext } from './Card';
import { Column, Row } from './layout';
import { Caption, Strong } from './text';

export interface Summary {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  onPress?: () => unknown;
}

const GAP = SPACE.near;
const CARD_PADDING = 32;
/** The width of a figure's character, as a share of its font size. */
const CHARACTER = 0.56;

/** Headline figures in equal columns. Crores are set smaller, and then one to a line. */
export function SummaryCards({ items }: { items: readonly Summary[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const room = useIsDesk()
    ? Math.min(width - SIZE.rail - 2 * SPACE.desk, SIZE.desk)
    : Math.min(width - 2 * SPACE.margin, SIZE.column);
  const longest = Math.max(...items.map(({ value }) => value.length));
  const sizeIn = (columns: number): number =>
    ((room + GAP) / columns - GAP - CARD_PADDING) / (longest * CHARACTER * fontScale);
  const most = Math.min(items.length, room >= SIZE.column ? 4 : 2);
  const columns = [most, 2].find((count) => sizeIn(count) >= 15) ?? 1;
  const fontSize = Math.min(TEXT.figure, Math.floor(sizeIn(columns)));
  return (
    <Column gap={GAP}>
      {chunksOf(items, columns).map((line) => (
        <Row key={line[0]?.label} flexWrap="wrap" alignItems="stretch" gap={GAP}>
          <LevelContext value>
            {line.map(({ label, value, detail, tone, onPress }) => (
              <Column key={label} flexGrow={1} flexBasis={0} minWidth="auto">
                <Card gap="$hair" onPress={onPress}>
                  <Caption>{label}</Caption>
                  <Strong
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    fontSize={fontSize}
                    lineHeight="$subtitle"
                    color={`$${tone ?? 'ink'}`}
                  >
                    {value}
                  </Strong>
                  {detail ? <Caption>{detail}</Caption> : null}
                </Card>
              </Column>
            ))}
          </LevelContext>
        </Row>
      ))}
    </Column>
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
      height="$dot"
      borderRadius="$pill"
      overflow="hidden"
      backgroundColor="$line"
    >
      <Column
        width={`${percent}%`}
        height="$dot"
        borderRadius="$pill"
        backgroundColor={`$${tone}`}
      />
    </Column>
  );
}
