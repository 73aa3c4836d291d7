import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { type ButtonProps, Caption, type Icon, usePalette } from '@/components/kit';
import { RADIUS, SPACE } from '@/theme/scale';

type ShortcutProps = Pick<ButtonProps, 'label' | 'spokenLabel' | 'busy' | 'onPress'> & {
  icon: Icon;
};

/** A button with its icon over its label, so that three fit across a small phone. */
export function Shortcut({
  label,
  spokenLabel = label,
  icon: Glyph,
  busy,
  onPress,
}: ShortcutProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      onPress={() => onPress()}
      style={({ pressed }) => ({
        flex: 1,
        alignItems: 'center',
        gap: SPACE.tight,
        paddingVertical: SPACE.easy,
        paddingHorizontal: SPACE.hair,
        borderRadius: RADIUS.inner,
        backgroundColor: palette.raised,
        opacity: pressed ? 0.7 : 1,
      })}
    >
      {busy ? (
        <ActivityIndicator color={palette.ink} aria-hidden />
      ) : (
        <Glyph size="$icon" color="$ink" />
      )}
      <Caption color="$ink" textAlign="center">
        {label}
      </Caption>
    </Pressable>
  );
}
