import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { FONTS } from './theme/fonts';
import { PALETTES } from './theme/palette';
import { LEADING, RADIUS, SIZE, SPACE, TEXT } from './theme/scale';

const type = {
  size: { ...TEXT, true: TEXT.body },
  lineHeight: { ...LEADING, true: LEADING.body },
};

/** For a margin that takes back a neighbour's padding. */
const pulls = {
  '-tight': -SPACE.tight,
  '-close': -SPACE.close,
  '-near': -SPACE.near,
  '-apart': -SPACE.apart,
};

export const tamaguiConfig = createTamagui({
  fonts: {
    body: createFont({ family: FONTS.medium, ...type }),
    bold: createFont({ family: FONTS.bold, ...type }),
  },
  tokens: createTokens({
    color: {},
    space: { ...SPACE, ...pulls, true: SPACE.margin },
    size: { ...SIZE, true: SIZE.touch },
    radius: { ...RADIUS, true: RADIUS.block },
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
