import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, Pressable, type View } from 'react-native';
import { usePalette } from '@/theme/appearance';
import { wash } from '@/theme/palette';
import { RADIUS, SIZE, SPACE, TEXT } from '@/theme/scale';
import type { Icon } from './icon';
import { Strong } from './text';

const HEIGHTS = { small: SIZE.touch, regular: SIZE.button, large: SIZE.bigButton };
const TEXT_SIZES = { small: TEXT.small, regular: TEXT.body, large: TEXT.action };

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: 'primary' | 'secondary' | 'danger' | 'plain';
  /** `large` is the driver's next action. */
  size?: keyof typeof HEIGHTS;
  icon?: Icon;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a `Row` with its neighbours. */
  grow?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  size = 'regular',
  icon: Glyph,
  busy = false,
  disabled = false,
  grow = false,
  spokenLabel = label,
  ref,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const [fill, ink] = {
    primary: [palette.marigold, palette.onMarigold],
    secondary: [palette.raised, palette.ink],
    danger: [wash(palette.fault), palette.fault],
    plain: ['transparent', palette.marigold],
  }[kind];
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        flexGrow: grow ? 1 : 0,
        minWidth: SIZE.touch,
        maxWidth: '100%',
        gap: SPACE.near,
        minHeight: HEIGHTS[size],
        paddingHorizontal: size === 'small' ? SPACE.apart : SPACE.margin,
        paddingVertical: SPACE.near,
        borderRadius: RADIUS.block,
        backgroundColor: fill,
        outlineOffset: 2,
        opacity: disabled ? 0.45 : pressed ? 0.7 : 1,
      })}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        Glyph && <Glyph size={size === 'large' ? '$iconLarge' : '$icon'} color={ink} />
      )}
      <Strong color={ink} fontSize={TEXT_SIZES[size]} textAlign="center">
        {label}
      </Strong>
    </Pressable>
  );
}
