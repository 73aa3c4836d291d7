import { styled, View } from '@tamagui/core';

export const Column = styled(View, { flexDirection: 'column' });

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' });

/** Two things at either end of a line. Where they do not fit, the second goes under. */
export const Spread = styled(View, {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: '$apart',
});

export const Divider = styled(View, {
  height: '$rule',
  backgroundColor: '$line',
  opacity: 0.7,
});
