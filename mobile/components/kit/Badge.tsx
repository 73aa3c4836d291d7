import type { ReactNode } from 'react';
import { usePalette } from '@/theme/appearance';
import { type Tone, wash } from '@/theme/palette';
import type { Icon } from './icon';
import { Row } from './layout';
import { Strong } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

/** A state, as a word in its colour. Put it in a `Row`, or it fills the width. */
export function Badge({ label, tone = 'inkSoft', icon: Glyph }: BadgeProps): ReactNode {
  const ink = usePalette()[tone];
  return (
    <Row
      gap={4}
      maxWidth="100%"
      paddingHorizontal={9}
      paddingVertical={3}
      borderRadius="$pill"
      backgroundColor={wash(ink)}
    >
      {Glyph && <Glyph size={13} color={ink} />}
      <Strong color={ink} fontSize={12} lineHeight={18} numberOfLines={1}>
        {label}
      </Strong>
    </Row>
  );
}
