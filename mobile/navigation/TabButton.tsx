import { t } from '@lorrybook/domain/language/translate';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Strong } from '@/components/kit';
import { pressOrSpace } from '@/components/kit/press';
import { usePalette } from '@/theme/appearance';
import { wash } from '@/theme/palette';
import { LEADING, RADIUS, SIZE, SPACE, TEXT } from '@/theme/scale';
import type { TabName } from './route';
import { TAB_ICONS, type TabsProps } from './tabs';

interface TabButtonProps extends Pick<TabsProps, 'onOpen'> {
  tab: TabName;
  isLit: boolean;
  place: 'bar' | 'rail';
}

const BAR_LABEL = {
  fontSize: TEXT.tab,
  lineHeight: LEADING.tab,
  maxFontSizeMultiplier: 1.4,
};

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
      aria-label={t(tab)}
      aria-selected={isLit}
      {...pressOrSpace(() => onOpen(tab))}
      style={({ pressed }) => [
        styles[place],
        inRail && isLit && { backgroundColor: wash(ink) },
        { alignItems: 'center', borderRadius: RADIUS.block, opacity: pressed ? 0.6 : 1 },
      ]}
    >
      <Glyph size={inRail ? '$iconMedium' : '$iconLarge'} color={ink} />
      <Strong color={ink} {...(!inRail && BAR_LABEL)}>
        {t(tab)}
      </Strong>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: 'center', gap: SPACE.hair, height: SIZE.tabBar - 1 },
  rail: {
    flexDirection: 'row',
    gap: SPACE.apart,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.inset,
  },
});
