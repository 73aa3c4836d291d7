import type { ReactNode } from 'react';
import { Column, Strong, usePalette } from '@/components/kit';
import { wash } from '@/theme/palette';

export function Avatar({ name, size }: { name: string; size: number }): ReactNode {
  const { marigold } = usePalette();
  const initials = name.split(/\s+/, 2).map(([first]) => first);
  return (
    <Column
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={wash(marigold)}
    >
      <Strong color="$marigold" fontSize={size * 0.36} allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Strong>
    </Column>
  );
}
