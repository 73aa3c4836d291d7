import { type GetProps, styled } from '@tamagui/core';
import { createContext, type ReactNode, useContext } from 'react';
import { Pressable } from 'react-native';
import { RADIUS, SPACE } from '@/theme/scale';
import { Column } from './layout';
import { pressOrSpace } from './press';
import { Springy } from './Springy';

const Surface = styled(Column, {
  backgroundColor: '$card',
  borderRadius: RADIUS.block,
  borderWidth: 1.5,
  borderColor: 'transparent',
  padding: SPACE.inset,
  gap: SPACE.near,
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
  const swiped = useContext(SwipedContext);
  const flexGrow = useContext(LevelContext) ? 1 : 0;
  if (!onPress) return <Surface flexGrow={flexGrow} {...surface} />;

  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      {...(checked === undefined
        ? { onPress: () => swiped || onPress() }
        : pressOrSpace(onPress))}
      onLongPress={onLongPress}
      style={{ flexGrow, borderRadius: RADIUS.block, outlineOffset: 0 }}
    >
      {({ pressed }) => (
        <Springy pressed={pressed} flexGrow={flexGrow}>
          <Surface
            flexGrow={flexGrow}
            backgroundColor={pressed ? '$raised' : '$card'}
            borderColor={checked ? '$marigold' : 'transparent'}
            {...surface}
          />
        </Springy>
      )}
    </Pressable>
  );
}
