import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Divider, Row, Strong } from '@/components/kit';
import { pressOrSpace } from '@/components/kit/press';
import { usePalette, useScheme } from '@/theme/appearance';
import { RADIUS, SHEET_WIDTH, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { TAB_ICONS, type TabsProps } from './tabs';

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
        <Row role="tablist" alignSelf="center" width="100%" maxWidth={SHEET_WIDTH}>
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
                  flex: 1,
                  alignItems: 'center',
                  justifyContent: 'center',
                  gap: 2,
                  height: TAB_BAR_HEIGHT - 1,
                  borderRadius: RADIUS,
                  opacity: pressed ? 0.6 : 1,
                })}
              >
                <Glyph size={24} color={ink} />
                <Strong
                  color={ink}
                  fontSize={11}
                  lineHeight={14}
                  maxFontSizeMultiplier={1.4}
                >
                  {tab}
                </Strong>
              </Pressable>
            );
          })}
        </Row>
      </Column>
    </BlurView>
  );
}
