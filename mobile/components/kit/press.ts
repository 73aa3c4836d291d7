import { Platform } from 'react-native';

interface KeyPress {
  key: string;
  preventDefault(): void;
}

/**
 * A `Pressable`'s handlers for a switch, radio, checkbox or tab. In a browser those answer
 * only to Enter, and keyboard users expect Space.
 */
export function pressOrSpace(onPress: () => unknown): { onPress: () => void } {
  const onKeyDown = (event: KeyPress): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return { onPress: () => onPress(), ...(Platform.OS === 'web' && { onKeyDown }) };
}
