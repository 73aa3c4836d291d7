import { styled, View } from '@tamagui/core';

export const Column = styled(View, { flexDirection: 'column' });

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' });

export const Divider = styled(View, {
  height: 1,
  backgroundColor: '$line',
  opacity: 0.7,
});
