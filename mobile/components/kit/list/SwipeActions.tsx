import {
  createContext,
  memo,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Pressable } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { usePalette } from '@/theme/appearance';
import { RADIUS } from '@/theme/metrics';
import { type Tone, wash } from '@/theme/palette';
import type { Action } from '../Banner';
import { SwipedContext } from '../Card';
import type { Icon } from '../icon';
import { Row } from '../layout';
import { Caption } from '../text';

export interface SwipeAction extends Action {
  icon: Icon;
  tone?: Tone;
}

interface SwipeActionsProps {
  /** The record in the row. A list reuses rows, and a reused one closes. */
  id: string;
  actions: readonly SwipeAction[];
  children: ReactNode;
}

const PartsContext = createContext<Record<'front' | 'behind', ReactNode>>({
  front: null,
  behind: null,
});

function Part({ name }: { name: 'front' | 'behind' }): ReactNode {
  return useContext(PartsContext)[name];
}

interface SliderProps {
  ref: RefObject<SwipeableMethods | null>;
  onOpen: (open: boolean) => void;
}

/** `Swipeable` rebuilds its gestures on every render, so a reused row's parts go round it. */
const Slider = memo(function Slider({ ref, onOpen }: SliderProps): ReactNode {
  return (
    <Swipeable
      ref={ref}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onOpen(true)}
      onSwipeableClose={() => onOpen(false)}
      renderRightActions={() => <Part name="behind" />}
    >
      <Part name="front" />
    </Swipeable>
  );
});

/** Shortcuts behind a card. Each must also be on the record's own screen. */
export function SwipeActions({ id, actions, children }: SwipeActionsProps): ReactNode {
  const palette = usePalette();
  const row = useRef<SwipeableMethods>(null);
  const [open, setOpen] = useState(false);
  const shownId = useRef(id);
  useEffect(() => {
    if (shownId.current === id) return;
    shownId.current = id;
    if (!open) return;
    row.current?.reset();
    setOpen(false);
  }, [id, open]);
  if (actions.length === 0) return children;

  const buttons = actions.map(({ label, icon: Glyph, tone = 'marigold', onPress }) => (
    <Pressable
      key={label}
      role="button"
      onPress={() => {
        row.current?.close();
        onPress();
      }}
      style={({ pressed }) => ({
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        marginLeft: 8,
        borderRadius: RADIUS,
        backgroundColor: wash(palette[tone]),
        opacity: pressed ? 0.6 : 1,
      })}
    >
      <Glyph size={20} color={palette[tone]} />
      <Caption color={palette[tone]} textAlign="center">
        {label}
      </Caption>
    </Pressable>
  ));
  const behind = (
    <Row alignItems="stretch" width={actions.length * 88}>
      {open && buttons}
    </Row>
  );
  return (
    <PartsContext value={{ front: children, behind }}>
      <SwipedContext value={open}>
        <Slider ref={row} onOpen={setOpen} />
      </SwipedContext>
    </PartsContext>
  );
}
