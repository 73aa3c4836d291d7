import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/api/session';
import { Mark } from '@/components/account/Mark';
import { Caption, Column, Row, Strong } from '@/components/kit';
import { MARGIN, RAIL_WIDTH } from '@/theme/metrics';
import { TabButton } from './TabButton';
import type { TabsProps } from './tabs';

/** The tabs of a wide window. */
export function SideRail({ tabs, lit, onOpen }: TabsProps): ReactNode {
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
        {tabs.map((tab) => (
          <TabButton
            key={tab}
            place="rail"
            tab={tab}
            isLit={tab === lit}
            onOpen={onOpen}
          />
        ))}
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
