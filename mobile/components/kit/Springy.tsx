import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { PRESSED_SCALE } from '@/theme/scale';

export interface SpringyProps {
  pressed: boolean;
  flexGrow: number;
  children: ReactNode;
}

/** Shrinks a little while it is pressed, and springs back. */
export function Springy({ pressed, flexGrow, children }: SpringyProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const wasPressed = useRef(false);
  useEffect(() => {
    if (pressed === wasPressed.current) return;
    wasPressed.current = pressed;
    Animated.spring(scale, {
      toValue: pressed ? PRESSED_SCALE : 1,
      speed: 40,
      bounciness: 6,
      isInteraction: false,
      useNativeDriver: true,
    }).start();
  }, [pressed, scale]);
  return (
    <Animated.View style={{ flexGrow, transform: [{ scale }] }}>{children}</Animated.View>
  );
}
