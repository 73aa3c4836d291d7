import { Platform } from 'react-native';

export interface KeyPress {
  key: string;
  ctrlKey: boolean;
  metaKey: boolean;
  altKey: boolean;
  preventDefault(): void;
}

/**
 * A `Pressable`'s handlers for a switch, radio, checkbox or tab. In a browser those answer
 * only to Enter, and keyboard users expect Space.
 */
export function pressOrSpace(
  onPress: () => unknown,
  onOtherKey?: (event: KeyPress) => void
): { onPress: () => void } {
  const onKeyDown = (event: KeyPress): void => {
    if (event.key === ' ') {
      event.preventDefault();
      onPress();
    } else onOtherKey?.(event);
  };
  return { onPress: () => onPress(), ...(Platform.OS === 'web' && { onKeyDown }) };
}
