import { type ComponentType, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';

type CellProps = ViewProps & { index: number };

/**
 * A FlashList's `CellRendererComponent`. A row can report its size after the list has shrunk, and
 * FlashList then throws "index out of bounds" (Shopify/flash-list#2291).
 */
export function useLiveCell(rowCount: number): ComponentType<CellProps> {
  const count = useRef(rowCount);
  count.current = rowCount;
  const [Cell] = useState(() => ({ index, onLayout, ...props }: CellProps) => (
    <View {...props} onLayout={(event) => index < count.current && onLayout?.(event)} />
  ));
  return Cell;
}
