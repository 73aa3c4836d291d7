import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { PALETTES, type Scheme } from '@/theme/palette';

/** Colours what the system draws around and behind the app. */
export function paintWindow(scheme: Scheme, followsSystem: boolean): void {
  // The date picker, the action sheet and Android's navigation bar go by this.
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(PALETTES[scheme].ground);
}
