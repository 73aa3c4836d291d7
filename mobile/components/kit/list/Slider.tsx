import { createContext, memo, type ReactNode, type RefObject, useContext } from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

export type SliderMethods = Pick<SwipeableMethods, 'close' | 'reset'>;

export interface SliderProps {
  ref: RefObject<SliderMethods | null>;
  /** Told true as a drag starts to uncover `behind`, and false once it is covered again. */
  onOpen: (open: boolean) => void;
  behind: ReactNode;
  children: ReactNode;
}

const PartsContext = createContext<Record<'front' | 'behind', ReactNode>>({
  front: null,
  behind: null,
});

function Part({ name }: { name: 'front' | 'behind' }): ReactNode {
  return useContext(PartsContext)[name];
}

/** `Swipeable` rebuilds its gestures on every render, so a reused row's parts go round it. */
const Gestures = memo(function Gestures({
  ref,
  onOpen,
}: Pick<SliderProps, 'ref' | 'onOpen'>): ReactNode {
  return (
    <Swipeable
      ref={ref as RefObject<SwipeableMethods | null>}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onOpen(true)}
      onSwipeableClose={() => onOpen(false)}
      renderRightActions={() => <Part name="behind" />}
    >
      <Part name="front" />
    </Swipeable>
  );
});

/** Its children slide to the left under a finger, and uncover `behind`. */
export function Slider({ behind, children, ...gestures }: SliderProps): ReactNode {
  return (
    <PartsContext value={{ front: children, behind }}>
      <Gestures {...gestures} />
    </PartsContext>
  );
}
