import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Divider, Row } from '@/components/kit';
import { usePalette, useScheme } from '@/theme/appearance';
import { TabButton } from './TabButton';
import type { TabsProps } from './tabs';

// Android blurs only at a cost that a cheap phone cannot pay, so its bar is nearly solid.
const VEIL_OPACITY = Platform.OS === 'android' ? 'F5' : 'B3';

export function TabBar({ tabs, lit, onOpen }: TabsProps): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <BlurView
      tint={useScheme()}
      intensity={60}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}
    >
      <Column paddingBottom={bottom} backgroundColor={palette.ground + VEIL_OPACITY}>
        <Divider />
        <Row role="tablist" alignSelf="center" width="100%" maxWidth="$dialog">
          {tabs.map((tab) => (
            <TabButton
              key={tab}
              place="bar"
              tab={tab}
              isLit={tab === lit}
              onOpen={onOpen}
            />
          ))}
        </Row>
      </Column>
    </BlurView>
  );
}
