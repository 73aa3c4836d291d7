import { styled, Text } from '@tamagui/core';

export const Body = styled(Text, {
  fontFamily: '$body',
  fontSize: '$body',
  lineHeight: '$body',
  color: '$ink',
  flexShrink: 1,
  minWidth: 0,
});

export const Strong = styled(Body, { fontFamily: '$bold' });

export const Caption = styled(Body, {
  fontSize: '$caption',
  lineHeight: '$caption',
  color: '$inkSoft',
});

export const Heading = styled(Strong, {
  role: 'heading',
  fontSize: '$heading',
  lineHeight: '$heading',
});

export const Title = styled(Strong, {
  role: 'heading',
  fontSize: '$title',
  lineHeight: '$title',
  letterSpacing: -0.6,
});

export const Amount = styled(Strong, {
  fontSize: '$amount',
  lineHeight: '$amount',
  letterSpacing: -1,
});
