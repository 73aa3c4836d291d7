import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MARGIN } from '@/theme/metrics';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/**
 * A bottom sheet, open for as long as it is mounted: `{open && <Sheet …/>}`. To stack a
 * second one, mount it among this one's children.
 */
export function Sheet({ children, ...frame }: SheetFrameProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <SheetFrame {...frame}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: MARGIN,
          paddingTop: 4,
          paddingHorizontal: MARGIN,
          paddingBottom: bottom + MARGIN,
        }}
      >
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
