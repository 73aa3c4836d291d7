import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { CrashBoundary } from '@/components/account/CrashBoundary';
import { type Frame, FrameContext } from '@/components/kit/frame';
import { withdrawRetryOffer } from '@/components/kit/toast';

interface SceneProps extends Frame {
  screen: ComponentType<object>;
  params: object | undefined;
}

/** Holds one screen, and keeps it from the keyboard and screen readers while it is behind. */
export function Scene({
  screen: Content,
  params,
  banner,
  ...frame
}: SceneProps): ReactNode {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    return () => {
      Keyboard.dismiss();
      withdrawRetryOffer();
    };
  }, [focused]);

  // Unlike `display: none`, this leaves a list its size and its place. Phones detach the view.
  const hidden = !focused && Platform.OS === 'web' && { visibility: 'hidden' };
  return (
    <View aria-hidden={!focused} style={{ flex: 1, ...hidden }}>
      <FrameContext value={{ ...frame, focused, banner: focused && banner }}>
        <CrashBoundary>
          <Content {...params} />
        </CrashBoundary>
      </FrameContext>
    </View>
  );
}
