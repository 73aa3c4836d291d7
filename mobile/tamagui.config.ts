import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { FONTS } from './theme/fonts';
import { MARGIN, PILL, RADIUS, TOUCH } from './theme/metrics';
import { PALETTES } from './theme/palette';

const size = { true: 16 };

export const tamaguiConfig = createTamagui({
  fonts: {
    body: createFont({ family: FONTS.medium, size }),
    bold: createFont({ family: FONTS.bold, size }),
  },
  tokens: createTokens({
    color: {},
    space: { true: MARGIN },
    size: { true: TOUCH },
    radius: { true: RADIUS, block: RADIUS, pill: PILL },
    zIndex: { true: 0 },
  }),
  // An icon with no colour of its own reads `color`.
  themes: {
    dark: { ...PALETTES.dark, color: PALETTES.dark.ink },
    light: { ...PALETTES.light, color: PALETTES.light.ink },
  },
  settings: { defaultFont: 'body', disableSSR: true },
});

type LorrybookConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends LorrybookConfig {}
}
