import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  type ComponentType,
  memo,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useMemo,
} from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { WatchingContext } from '@/api/watching';
import { CrashBoundary } from '@/components/account/CrashBoundary';
import { type Frame, FrameContext } from '@/components/kit/frame';
import { withdrawRetryOffer } from '@/components/kit/toast';
import { useNav } from './useNav';

interface SceneProps extends Pick<Frame, 'tabBarHeight' | 'railWidth' | 'banner'> {
  isRoot: boolean;
  screen: ComponentType<object>;
  params: object | undefined;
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
      focused,
      opening,
      banner: focused && banner,
    }),
    [isRoot, back, tabBarHeight, railWidth, focused, opening, banner]
  );
  const content = useMemo(() => <Content {...params} />, [Content, params]);

  // Unlike `display: none`, this leaves a list its size and its place. Phones detach the view.
  const hidden = !focused && Platform.OS === 'web' && { visibility: 'hidden' };
  return (
    <View aria-hidden={!focused} style={{ flex: 1, ...hidden }}>
      <FrameContext value={frame}>
        <WatchingContext value={watching}>
          <CrashBoundary>{content}</CrashBoundary>
        </WatchingContext>
      </FrameContext>
    </View>
  );
});
