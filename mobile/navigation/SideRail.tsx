import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/api/session';
import { Mark } from '@/components/account/Mark';
import { Caption, Column, Row, Strong } from '@/components/kit';
import { SIZE, SPACE } from '@/theme/scale';
import { TabButton } from './TabButton';
import type { TabsProps } from './tabs';

/** The tabs of a wide window. */
export function SideRail({ tabs, lit, onOpen }: TabsProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { me } = useSession();
  return (
    <Column
      width="$rail"
      gap="$margin"
      paddingHorizontal="$apart"
      paddingTop={top + SPACE.margin}
      paddingBottom={bottom + SPACE.margin}
      backgroundColor="$card"
    >
      <Row gap="$easy" minHeight="$control" paddingHorizontal="$apart">
        <Mark width={SIZE.logo} />
        <Strong fontSize="$heading" lineHeight="$heading" maxFontSizeMultiplier={1.3}>
          Lorrybook
        </Strong>
      </Row>
      <Column role="tablist" aria-orientation="vertical" flex={1} gap="$tight">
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
      <Column paddingHorizontal="$apart">
        <Caption color="$ink" fontFamily="$bold" numberOfLines={2}>
          {me?.company?.name}
        </Caption>
        <Caption numberOfLines={1}>{me?.member?.name}</Caption>
      </Column>
    </Column>
  );
}
