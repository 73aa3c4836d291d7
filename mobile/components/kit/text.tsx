import { styled, Text } from '@tamagui/core';

export const Body = styled(Text, {
  fontFamily: '$body',
  fontSize: 16,
  lineHeight: 22,
  color: '$ink',
  flexShrink: 1,
  minWidth: 0,
});

export const Strong = styled(Body, { fontFamily: '$bold' });

export const Caption = styled(Body, { fontSize: 13, lineHeight: 18, color: '$inkSoft' });

export const Heading = styled(Strong, { role: 'heading', fontSize: 18, lineHeight: 24 });

export const Title = styled(Strong, {
  role: 'heading',
  fontSize: 30,
  lineHeight: 38,
  letterSpacing: -0.6,
});

export const Amount = styled(Strong, { fontSize: 40, lineHeight: 48, letterSpacing: -1 });
