import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';
import { usePalette, useScheme } from '@/theme/appearance';
import { FONTS } from '@/theme/fonts';
import { RADIUS } from '@/theme/metrics';
import { RetryToast } from './RetryToast';
import { ActionSheetHost } from './sheet/action-sheet';

/** What floats over every screen: toasts and the action sheet. */
export function Overlays(): ReactNode {
  const palette = usePalette();
  return (
    <>
      <ActionSheetHost />
      <RetryToast />
      <Toaster
        position="top-center"
        theme={useScheme()}
        visibleToasts={2}
        toastOptions={{
          style: {
            fontFamily: FONTS.medium,
            fontSize: 14,
            color: palette.ink,
            background: palette.raised,
            borderColor: palette.line,
            borderRadius: RADIUS,
            // It passes over Back and the title's buttons, which must still work.
            pointerEvents: 'none',
          },
        }}
      />
    </>
  );
}
