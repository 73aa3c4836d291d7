import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDrawAhead } from '../list/useDrawAhead';
import { useLiveCell } from '../list/useLiveCell';
import { SheetContext } from './SheetTitle';

/** The list of a `tall` sheet. */
export function SheetList<T>(
  list: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }
): ReactNode {
  const { isDialog } = useContext(SheetContext);
  const sheetScroller = useBottomSheetScrollableCreator();
  const drawAhead = useDrawAhead();
  const Cell = useLiveCell(list.data?.length ?? 0);
  const { height } = useWindowDimensions();
  return (
    <FlashList
      // Until the sheet has measured itself it has no height, and every row would be drawn.
      style={{ maxHeight: height }}
      {...drawAhead}
      CellRendererComponent={Cell}
      renderScrollComponent={isDialog ? undefined : sheetScroller}
      keyboardShouldPersistTaps="handled"
      // The best match of a new search is at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...list}
    />
  );
}
