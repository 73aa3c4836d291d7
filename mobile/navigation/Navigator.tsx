import type { Me } from '@lorrybook/domain/auth/calls';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { type ComponentType, memo, type ReactNode, useCallback, useState } from 'react';
import { usePalette } from '@/theme/appearance';
import { useIsDesk } from '@/theme/desk';
import { useLanguage } from '@/theme/language';
import { SIZE } from '@/theme/scale';
import { createTabs } from './create-tabs';
import { linking, takeOpeningLink } from './linking';
import type { ScreenName } from './params';
import { mayReach, rootFor, rootsOf, tabsOf } from './reach';
import type { TabName } from './route';
import { ROUTES } from './routes';
import { Scene } from './Scene';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';
import type { TabsProps } from './tabs';
import { trailRouter } from './trail-router';

const Tabs = createTabs<ParamListBase>();

interface TabChoiceProps
  extends Omit<TabsProps, 'onOpen'>,
    Pick<BottomTabBarProps, 'navigation'> {
  hasRail: boolean;
}

/** The bar or the rail, which is redrawn only when another tab is lit. */
const TabChoice = memo(function TabChoice({
  hasRail,
  navigation,
  ...choice
}: TabChoiceProps): ReactNode {
  const open = useCallback(
    (tab: TabName): void => {
      // A list that is already showing hears this, and scrolls to its top.
      const target = navigation.getState().routes.find(({ name }) => name === tab)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(tab);
    },
    [navigation]
  );
  const Bar = hasRail ? SideRail : TabBar;
  return <Bar key={useLanguage()} {...choice} onOpen={open} />;
});

interface NavigatorProps {
  me: Me | null;
  /** Shown under the title of every screen. */
  banner?: ReactNode;
  /** What needs to navigate, and belongs to no screen. */
  children?: ReactNode;
}

/** One tab navigator holds every screen that this person may reach. Key it by their role. */
export function Navigator({ me, banner, children }: NavigatorProps): ReactNode {
  const { ground } = usePalette();
  const [initialState] = useState(() => (me?.member ? takeOpeningLink() : undefined));
  const tabs = tabsOf(me);
  const hasRail = useIsDesk() && tabs.length > 0;
  const roots = rootsOf(me);
  const details = (Object.keys(ROUTES) as ScreenName[]).filter(
    (name) => !roots.includes(name) && mayReach(me, ROUTES[name].access)
  );
  const rootOf = (name: string): string =>
    rootFor(name, ROUTES[name as ScreenName].tab, roots);

  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      theme={{ ...DarkTheme, colors: { ...DarkTheme.colors, background: ground } }}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator
        backBehavior="fullHistory"
        UNSTABLE_router={(router) => trailRouter(router, rootOf)}
        screenOptions={{
          headerShown: false,
          tabBarPosition: hasRail ? 'left' : 'bottom',
        }}
        tabBar={({ state, navigation }) =>
          tabs.length > 0 && (
            <TabChoice
              hasRail={hasRail}
              tabs={tabs}
              lit={rootOf(state.routeNames[state.index] ?? 'Trips')}
              navigation={navigation}
            />
          )
        }
      >
        {[...roots, ...details].map((name) => (
          <Tabs.Screen key={name} name={name}>
            {({ route }) => (
              <Scene
                screen={ROUTES[name].getScreen() as ComponentType<object>}
                params={route.params}
                isRoot={roots.includes(name)}
                tabBarHeight={tabs.length > 0 && !hasRail ? SIZE.tabBar : 0}
                railWidth={hasRail ? SIZE.rail : 0}
                banner={banner}
              />
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {children}
    </NavigationContainer>
  );
}
