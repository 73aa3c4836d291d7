import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  useTheme,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

type Builder = ReturnType<typeof useNavigationBuilder>;
type WebTabsProps = Parameters<typeof useNavigationBuilder>[1] & {
  tabBar: (bar: Pick<Builder, 'state' | 'navigation'>) => ReactNode;
};

/**
 * The phones' navigator switches `pointerEvents` at each tap, and its `> *` rule makes a browser
 * restyle both screens. This one only puts the open screen on top.
 */
function WebTabs({ tabBar, ...options }: WebTabsProps): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    options
  );
  const backgroundColor = useTheme().colors.background;
  const open = state.routes[state.index]?.key ?? '';
  const [opened, setOpened] = useState([open]);
  if (!opened.includes(open)) setOpened([...opened, open]);
  const shown = descriptors[open]?.options as { tabBarPosition?: string } | undefined;
  const hasRail = shown?.tabBarPosition === 'left';
  const bar = tabBar({ state, navigation });
  return (
    <NavigationContent>
      <View style={[styles.fill, hasRail && styles.beside]}>
        {hasRail && bar}
        <View style={styles.fill}>
          {state.routes
            .filter(({ key }) => opened.includes(key))
            .map(({ key }) => (
              <View
                key={key}
                style={[
                  StyleSheet.absoluteFill,
                  { backgroundColor, zIndex: key === open ? 0 : -1 },
                ]}
              >
                {descriptors[key]?.render()}
              </View>
            ))}
        </View>
        {!hasRail && bar}
      </View>
    </NavigationContent>
  );
}

export const createTabs = createNavigatorFactory(WebTabs);

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  beside: { flexDirection: 'row' },
});
