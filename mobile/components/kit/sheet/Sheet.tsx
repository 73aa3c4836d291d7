import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MARGIN } from '@/theme/metrics';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { SheetContext } from './SheetTitle';

/**
 * A sheet, open for as long as it is mounted: `{open && <Sheet …/>}`. To stack a second
 * one, mount it among this one's children.
 */
export function Sheet({ children, ...frame }: SheetFrameProps): ReactNode {
  return (
    <SheetFrame {...frame}>
      <SheetBody>{children}</SheetBody>
    </SheetFrame>
  );
}

function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { isDialog } = useContext(SheetContext);
  const Scroller = isDialog ? ScrollView : BottomSheetScrollView;
  return (
    <Scroller
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: MARGIN,
        paddingTop: 4,
        paddingHorizontal: MARGIN,
        paddingBottom: (isDialog ? 0 : bottom) + MARGIN,
      }}
    >
      {children}
    </Scroller>
  );
}
