import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

// In a browser, these stand in for the tab navigator's own holders (see metro.config.js). Those
// switch `pointerEvents` at each tap, and its `> *` rule makes the browser restyle both screens.

export function MaybeScreenContainer({ style, children }: ViewProps): ReactNode {
  return <View style={style}>{children}</View>;
}

export const MaybeScreen = MaybeScreenContainer;
