import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/api/session';
import { Mark } from '@/components/account/Mark';
import { Caption, Column, Row, Strong } from '@/components/kit';
import { pressOrSpace } from '@/components/kit/press';
import { usePalette } from '@/theme/appearance';
import { MARGIN, RADIUS, RAIL_WIDTH } from '@/theme/metrics';
import { wash } from '@/theme/palette';
import { TAB_ICONS, type TabsProps } from './tabs';

/** The tabs of a wide window. */
export function SideRail({ tabs, lit, onOpen }: TabsProps): ReactNode {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { me } = useSession();
  return (
    <Column
      width={RAIL_WIDTH}
      gap={MARGIN}
      paddingHorizontal={12}
      paddingTop={top + MARGIN}
      paddingBottom={bottom + MARGIN}
      backgroundColor="$card"
    >
      <Row gap={10} minHeight={48} paddingHorizontal={12}>
        <Mark width={32} />
        <Strong fontSize={18} lineHeight={24} maxFontSizeMultiplier={1.3}>
          Lorrybook
        </Strong>
      </Row>
      <Column role="tablist" aria-orientation="vertical" flex={1} gap={4}>
        {tabs.map((tab) => {
          const Glyph = TAB_ICONS[tab];
          const ink = tab === lit ? palette.marigold : palette.inkSoft;
          return (
            <Pressable
              key={tab}
              role="tab"
              aria-label={tab}
              aria-selected={tab === lit}
              {...pressOrSpace(() => onOpen(tab))}
              style={({ pressed }) => ({
                flexDirection: 'row',
                alignItems: 'center',
                gap: 12,
                minHeight: 48,
                paddingHorizontal: 14,
                borderRadius: RADIUS,
                backgroundColor: tab === lit ? wash(ink) : 'transparent',
                opacity: pressed ? 0.6 : 1,
              })}
            >
              <Glyph size={22} color={ink} />
              <Strong color={ink}>{tab}</Strong>
            </Pressable>
          );
        })}
      </Column>
      <Column paddingHorizontal={12}>
        <Caption color="$ink" fontFamily="$bold" numberOfLines={2}>
          {me?.company?.name}
        </Caption>
        <Caption numberOfLines={1}>{me?.member?.name}</Caption>
      </Column>
    </Column>
  );
}
