import { type GetProps, styled } from '@tamagui/core';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { Animated, Platform, Pressable } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { Column } from './layout';
import { pressOrSpace } from './press';

const Surface = styled(Column, {
  backgroundColor: '$card',
  borderRadius: RADIUS,
  borderWidth: 1.5,
  borderColor: 'transparent',
  padding: 14,
  gap: 8,
});

/** True for a card that is dragged aside. A browser counts the end of the drag as a click. */
export const SwipedContext = createContext(false);

/** True where cards stand side by side, and each grows as tall as the tallest. */
export const LevelContext = createContext(false);

type CardProps = Omit<GetProps<typeof Surface>, 'onPress' | 'onLongPress'> & {
  onPress?: () => unknown;
  onLongPress?: () => unknown;
  /** The spoken name of a pressable card, in place of all of its text. */
  label?: string;
  /** Makes a pressable card a checkbox. */
  checked?: boolean;
};

export function Card({
  onPress,
  onLongPress,
  label,
  checked,
  ...surface
}: CardProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const swiped = useContext(SwipedContext);
  const flexGrow = useContext(LevelContext) ? 1 : 0;
  if (!onPress) return <Surface flexGrow={flexGrow} {...surface} />;

  const springTo = (toValue: number): void =>
    Animated.spring(scale, {
      toValue,
      speed: 40,
      bounciness: 6,
      isInteraction: false,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      {...(checked === undefined
        ? { onPress: () => swiped || onPress() }
        : pressOrSpace(onPress))}
      onLongPress={onLongPress}
      onPressIn={() => springTo(0.975)}
      onPressOut={() => springTo(1)}
      style={{ flexGrow, borderRadius: RADIUS, outlineOffset: 0 }}
    >
      {({ pressed }) => (
        <Animated.View style={{ flexGrow, transform: [{ scale }] }}>
          <Surface
            flexGrow={flexGrow}
            backgroundColor={pressed ? '$raised' : '$card'}
            borderColor={checked ? '$marigold' : 'transparent'}
            {...surface}
          />
        </Animated.View>
      )}
    </Pressable>
  );
}
