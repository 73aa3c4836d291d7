import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { usePalette, useScheme } from '@/theme/appearance';
import { FONTS } from '@/theme/fonts';
import { RADIUS } from '@/theme/metrics';

/** Mounted on the page's body, so that a toast shows over an open sheet too. */
export function ToastHost(): ReactNode {
  const palette = usePalette();
  return createPortal(
    <Toaster
      position="top-center"
      offset={8}
      mobileOffset={{ top: 8 }}
      theme={useScheme()}
      visibleToasts={2}
      toastOptions={{
        style: {
          gap: 12,
          fontFamily: FONTS.medium,
          fontSize: 14,
          color: palette.ground,
          background: palette.ink,
          border: 0,
          borderRadius: RADIUS,
          // It passes over Back and the title's buttons, which must still work.
          pointerEvents: 'none',
        },
      }}
    />,
    document.body
  );
}
