import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/scale';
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
        gap: SPACE.margin,
        paddingTop: SPACE.tight,
        paddingHorizontal: SPACE.margin,
        paddingBottom: (isDialog ? 0 : bottom) + SPACE.margin,
      }}
    >
      {children}
    </Scroller>
  );
}
