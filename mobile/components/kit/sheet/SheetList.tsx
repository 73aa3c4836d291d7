import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useContext, useRef, useState } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useDrawAhead } from '../list/useDrawAhead';
import { SheetContext } from './SheetTitle';

type Cell = (props: ViewProps & { index: number }) => ReactNode;

/** A browser reports a row's size late, and FlashList throws if a search has dropped the row by then. */
function useCellWithin(length: number): Cell {
  const latest = useRef(length);
  latest.current = length;
  const [cell] = useState<Cell>(
    () =>
      ({ index, onLayout, ...view }: Parameters<Cell>[0]) => (
        <View
          {...view}
          onLayout={(event) => index < latest.current && onLayout?.(event)}
        />
      )
  );
  return cell;
}

/** The list of a `tall` sheet. */
export function SheetList<T>(
  list: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }
): ReactNode {
  const { isDialog } = useContext(SheetContext);
  const sheetScroller = useBottomSheetScrollableCreator();
  const drawAhead = useDrawAhead();
  const Cell = useCellWithin(list.data?.length ?? 0);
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
