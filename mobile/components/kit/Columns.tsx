import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesk } from '@/theme/desk';
import { SPACE } from '@/theme/scale';

/**
 * Puts its `Pane`s side by side at a desk, and one under the other on a phone. The order
 * of reading and of the Tab key is the same in both, and a resize keeps what was typed.
 */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsDesk() ? styles.beside : styles.stack}>{children}</View>;
}

export function Pane({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsDesk() ? styles.share : styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.margin },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.gutter },
  share: { flex: 1, gap: SPACE.margin },
});
