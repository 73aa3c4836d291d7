import { setBackgroundColorAsync } from 'expo-system-ui';
import { PALETTES, type Scheme } from '@/theme/palette';

/** Colours what the system draws around and behind the app. */
export function paintWindow(scheme: Scheme): void {
  void setBackgroundColorAsync(PALETTES[scheme].ground);
}
