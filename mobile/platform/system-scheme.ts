import { Appearance } from 'react-native';
import type { Scheme } from '@/theme/palette';

/** Reports the system's theme now, and at each change. */
export function watchSystemScheme(report: (scheme: Scheme) => void): void {
  const read = (): void =>
    report(Appearance.getColorScheme() === 'light' ? 'light' : 'dark');
  read();
  Appearance.addChangeListener(read);
}
