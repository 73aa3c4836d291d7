import { PALETTES, type Scheme } from '@/theme/palette';

/** The page's stylesheet (public/index.html) reads these. */
export function paintWindow(scheme: Scheme): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.setProperty('--page', PALETTES[scheme].ground);
  style.setProperty('--focus', PALETTES[scheme].marigold);
  // A phone's browser paints its own bars in this.
  document
    .querySelector('meta[name=theme-color]')
    ?.setAttribute('content', PALETTES[scheme].ground);
}
