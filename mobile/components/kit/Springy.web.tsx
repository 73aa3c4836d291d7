import type { ReactNode } from 'react';
import { PRESSED_SCALE } from '@/theme/scale';
import type { SpringyProps } from './Springy';

/** In CSS, since `Animated` renders each frame, which restarts the screen that is opening. */
export function Springy({ pressed, flexGrow, children }: SpringyProps): ReactNode {
  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        flexGrow,
        scale: pressed ? PRESSED_SCALE : undefined,
        transition: 'scale 160ms cubic-bezier(0.3, 1.4, 0.6, 1)',
      }}
    >
      {children}
    </div>
  );
}
