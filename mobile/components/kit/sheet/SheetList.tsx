import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useContext } from 'react';
import { SheetContext } from './SheetTitle';

/** The list of a `tall` sheet. */
export function SheetList<T>(list: FlashListProps<T>): ReactNode {
  const { isDialog } = useContext(SheetContext);
  const sheetScroller = useBottomSheetScrollableCreator();
  return (
    <FlashList
      renderScrollComponent={isDialog ? undefined : sheetScroller}
      keyboardShouldPersistTaps="handled"
      // The best match of a new search is at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...list}
    />
  );
}
