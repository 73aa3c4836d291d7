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
      gap="$tight"
      maxWidth="100%"
      paddingHorizontal="$badgeX"
      paddingVertical="$badgeY"
      borderRadius="$pill"
      backgroundColor={wash(ink)}
    >
      {Glyph && <Glyph size="$iconBadge" color={ink} />}
      <Strong color={ink} fontSize="$badge" lineHeight="$caption" numberOfLines={1}>
        {label}
      </Strong>
    </Row>
  );
}
