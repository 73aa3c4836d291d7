import { type ReactNode, useEffect, useRef, useState } from 'react';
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

/** Shortcuts behind a card. Each must also be on the record's own screen. */
export function SwipeActions({ id, actions, children }: SwipeActionsProps): ReactNode {
  const palette = usePalette();
  const row = useRef<SwipeableMethods>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  useEffect(() => {
    if (!openId || openId === id) return;
    row.current?.reset();
    setOpenId(null);
  }, [id, openId]);
  if (actions.length === 0) return children;

  const open = openId === id;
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
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setOpenId(id)}
      onSwipeableClose={() => setOpenId(null)}
      renderRightActions={() => (
        <Row alignItems="stretch" width={actions.length * 88}>
          {open && buttons}
        </Row>
      )}
    >
      <SwipedContext value={open}>{children}</SwipedContext>
    </Swipeable>
  );
}
