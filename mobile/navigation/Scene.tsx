import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  type ComponentType,
  memo,
  type ReactNode,
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
} from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { WatchingContext } from '@/api/watching';
import { CrashBoundary } from '@/components/account/CrashBoundary';
import { FocusedContext, type Frame, FrameContext } from '@/components/kit/frame';
import { withdrawRetryOffer } from '@/components/kit/toast';
import { useLanguage } from '@/theme/language';
import { useNav } from './useNav';

interface SceneProps extends Pick<Frame, 'tabBarHeight' | 'railWidth' | 'banner'> {
  isRoot: boolean;
  screen: ComponentType<object>;
  params: object | undefined;
}

function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useContext(FocusedContext) && children;
}

/** Holds one screen, and keeps it from the keyboard and screen readers while it is behind. */
export const Scene = memo(function Scene({
  screen: Content,
  params,
  banner,
  isRoot,
  tabBarHeight,
  railWidth,
}: SceneProps): ReactNode {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    return () => {
      Keyboard.dismiss();
      withdrawRetryOffer();
    };
  }, [focused]);

  // These change after the tap has been answered, in a render that gives way to the next one.
  // The screen that the app starts on answers no tap, so it is drawn whole.
  const opening = useDeferredValue(false, useNavigation().canGoBack());
  const watching = useDeferredValue(focused);

  const { back } = useNav();
  const frame = useMemo(
    (): Frame => ({
      onBack: isRoot ? undefined : back,
      tabBarHeight,
      railWidth,
      opening,
      banner: <WhileFocused>{banner}</WhileFocused>,
    }),
    [isRoot, back, tabBarHeight, railWidth, opening, banner]
  );
  const language = useLanguage();
  const content = useMemo(() => <Content {...params} />, [Content, params]);

  return (
    <View aria-hidden={!focused} style={[styles.scene, !focused && styles.behind]}>
      <FrameContext value={frame}>
        <FocusedContext value={focused}>
          <WatchingContext value={watching}>
            <CrashBoundary key={language}>{content}</CrashBoundary>
          </WatchingContext>
        </FocusedContext>
      </FrameContext>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // `visibility` would restyle every node at each tap, and `display` would lose a list its place.
  // Phones detach the view.
  behind: (Platform.OS === 'web' ? { contentVisibility: 'hidden' } : {}) as ViewStyle,
});
