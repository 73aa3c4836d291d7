import { ChevronLeft } from '@icons/ChevronLeft';
import { ChevronRight } from '@icons/ChevronRight';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Caption, Column, Pill, Row, Strong, usePalette } from '@/components/kit';
import type { Bar } from '@/features/office/report-bars';

const HEIGHT = 140;
const WIDEST_PERCENT = 12;

interface ReportBarsProps {
  /** What a screen reader says that the chart is. */
  label: string;
  bars: Bar[];
  format: (value: number) => string;
}

/** Names its tallest bar until another is tapped. */
export function ReportBars({ label, bars, format }: ReportBarsProps): ReactNode {
  const palette = usePalette();
  const [tapped, setTapped] = useState<string>();
  const most = Math.max(...bars.map(({ value }) => value));
  const chosen = bars.find((bar) => bar.label === tapped);
  const shown = chosen ?? bars.findLast(({ value }) => value === most);
  const place = shown ? bars.indexOf(shown) : 0;
  const stepTo = (bar?: Bar): { disabled: boolean; onPress: () => void } => ({
    disabled: !bar,
    onPress: () => setTapped(bar?.label),
  });
  // Across, in per cent, so that the bars need no measuring and keep up with a resize.
  const step = 100 / bars.length;
  const barWidth = Math.min(step * 0.7, WIDEST_PERCENT);

  return (
    <Column gap="$near">
      <Row>
        <Column flex={1} aria-live="polite">
          <Strong fontSize="$figure" lineHeight="$subtitle">
            {format(shown?.value ?? 0)}
          </Strong>
          <Caption>
            {chosen?.label ??
              (most > 0 ? `The highest, ${shown?.label}` : 'In this period')}
          </Caption>
        </Column>
        {/* A month's bars are too thin for a thumb, so these step through them. */}
        <Pill
          kind="plain"
          icon={ChevronLeft}
          label="Earlier bar"
          {...stepTo(bars[place - 1])}
        />
        <Pill
          kind="plain"
          icon={ChevronRight}
          label="Later bar"
          {...stepTo(bars[place + 1])}
        />
      </Row>
      <Column role="group" aria-label={label} position="relative">
        <Svg width="100%" height={HEIGHT} aria-hidden>
          {[0.5, HEIGHT / 2, HEIGHT - 0.5].map((y) => (
            <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={palette.line} />
          ))}
          {bars.map((bar, index) => {
            if (bar.value <= 0) return null;
            const height = Math.max(2, (bar.value / most) * HEIGHT);
            return (
              <Rect
                key={bar.label}
                x={`${index * step + (step - barWidth) / 2}%`}
                y={HEIGHT - height}
                width={`${barWidth}%`}
                height={height}
                rx={2}
                fill={palette.marigold}
                opacity={bar === shown ? 1 : 0.65}
              />
            );
          })}
        </Svg>
        <View style={[StyleSheet.absoluteFill, { flexDirection: 'row' }]}>
          {bars.map((bar) => (
            <Pressable
              key={bar.label}
              role="button"
              aria-label={`${bar.label}: ${format(bar.value)}`}
              tabIndex={bar.value > 0 ? 0 : -1}
              onPress={() => setTapped(bar.label)}
              onHoverIn={() => setTapped(bar.label)}
              style={{ flex: 1 }}
            />
          ))}
        </View>
      </Column>
      <Row justifyContent={bars.length > 1 ? 'space-between' : 'center'}>
        <Caption>{bars[0]?.label}</Caption>
        {bars.length > 1 && <Caption>{bars.at(-1)?.label}</Caption>}
      </Row>
    </Column>
  );
}
