import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Strong } from '@/components/kit';
import { pressOrSpace } from '@/components/kit/press';
import { usePalette } from '@/theme/appearance';
import { RADIUS, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { wash } from '@/theme/palette';
import type { TabName } from './route';
import { TAB_ICONS, type TabsProps } from './tabs';

interface TabButtonProps extends Pick<TabsProps, 'onOpen'> {
  tab: TabName;
  isLit: boolean;
  place: 'bar' | 'rail';
}

const BAR_LABEL = { fontSize: 11, lineHeight: 14, maxFontSizeMultiplier: 1.4 };

export const TabButton = memo(function TabButton({
  tab,
  isLit,
  onOpen,
  place,
}: TabButtonProps): ReactNode {
  const palette = usePalette();
  const Glyph = TAB_ICONS[tab];
  const ink = isLit ? palette.marigold : palette.inkSoft;
  const inRail = place === 'rail';
  return (
    <Pressable
      role="tab"
      aria-label={tab}
      aria-selected={isLit}
      {...pressOrSpace(() => onOpen(tab))}
      style={({ pressed }) => [
        styles[place],
        inRail && isLit && { backgroundColor: wash(ink) },
        { alignItems: 'center', borderRadius: RADIUS, opacity: pressed ? 0.6 : 1 },
      ]}
    >
      <Glyph size={inRail ? 22 : 24} color={ink} />
      <Strong color={ink} {...(!inRail && BAR_LABEL)}>
        {tab}
      </Strong>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: 'center', gap: 2, height: TAB_BAR_HEIGHT - 1 },
  rail: { flexDirection: 'row', gap: 12, minHeight: 48, paddingHorizontal: 14 },
});
