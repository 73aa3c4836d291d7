import { t } from '@lorrybook/domain/language/translate';
import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette, useScheme } from '@/theme/appearance';
import { FONTS } from '@/theme/fonts';
import { useLanguage } from '@/theme/language';
import { RADIUS, SPACE, TEXT } from '@/theme/scale';

/** Mounted on the page's body, so that a toast shows over an open sheet too. */
export function ToastHost(): ReactNode {
  const palette = usePalette();
  const offset = { top: useSafeAreaInsets().top + SPACE.near };
  return createPortal(
    <Toaster
      key={useLanguage()}
      containerAriaLabel={t('Notifications')}
      position="top-center"
      offset={offset}
      mobileOffset={offset}
      theme={useScheme()}
      visibleToasts={2}
      toastOptions={{
        style: {
          gap: SPACE.apart,
          fontFamily: FONTS.medium,
          fontSize: TEXT.small,
          color: palette.ground,
          background: palette.ink,
          border: 0,
          borderRadius: RADIUS.block,
          // It passes over Back and the title's buttons, which must still work.
          pointerEvents: 'none',
        },
      }}
    />,
    document.body
  );
}
