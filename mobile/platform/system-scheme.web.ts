import type { Scheme } from '@/theme/palette';

// Chromium sends no change event if `matches` is read between the change and the next frame,
// as react-native-web's query is at every render. This one is read only by its listener.
const query = matchMedia('(prefers-color-scheme: dark)');

export function watchSystemScheme(report: (scheme: Scheme) => void): void {
  const read = (): void => report(query.matches ? 'dark' : 'light');
  read();
  query.addEventListener('change', read);
}
