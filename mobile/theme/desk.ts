import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { DESK_FROM } from './scale';

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const isDesk = (): boolean => Dimensions.get('window').width >= DESK_FROM;

/** Whether the window is as wide as an office's screen. Other resizes redraw nothing. */
export function useIsDesk(): boolean {
  return useSyncExternalStore(onResize, isDesk);
}
