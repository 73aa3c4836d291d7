import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { usePalette } from '@/theme/appearance';
import { useIsDesk } from '@/theme/desk';
import { RADIUS, SIZE, SPACE } from '@/theme/scale';
import type { Icon } from './icon';
import { Strong } from './text';

interface PillProps {
  icon: Icon;
  /** Its spoken name. It is drawn as `text`, if given, and in full on a desk's main action. */
  label: string;
  onPress: () => unknown;
  text?: string;
  /** Such as the number of filters in force. Zero shows nothing. */
  count?: number;
  /** `primary` is the screen's main action; `plain` has no fill. */
  kind?: 'primary' | 'secondary' | 'plain';
  disabled?: boolean;
}

/** A round icon button, as at the right of a screen's title. */
export function Pill({
  icon: Glyph,
  label,
  onPress,
  text,
  count = 0,
  kind = 'secondary',
  disabled = false,
}: PillProps): ReactNode {
  const palette = usePalette();
  const [fill, ink] = {
    primary: [palette.marigold, palette.onMarigold],
    secondary: [palette.raised, count > 0 ? palette.marigold : palette.ink],
    plain: ['transparent', palette.inkSoft],
  }[kind];
  const spelledOut = useIsDesk() && kind === 'primary';
  const caption = count > 0 ? String(count) : spelledOut ? label : text;
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.close,
        minWidth: SIZE.touch,
        minHeight: SIZE.touch,
        paddingHorizontal: caption ? SPACE.inset : 0,
        borderRadius: RADIUS.pill,
        backgroundColor: fill,
        outlineOffset: kind === 'plain' ? -2 : 2,
        opacity: disabled ? 0.45 : pressed ? 0.6 : 1,
      })}
    >
      <Glyph size="$icon" color={ink} />
      {caption ? (
        <Strong color={ink} fontSize="$small">
          {caption}
        </Strong>
      ) : null}
    </Pressable>
  );
}
