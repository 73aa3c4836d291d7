import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { usePalette } from '@/theme/appearance';
import { type Tone, wash } from '@/theme/palette';
import { RADIUS, SPACE } from '@/theme/scale';
import type { Action } from '../Banner';
import { SwipedContext } from '../Card';
import type { Icon } from '../icon';
import { Caption } from '../text';
import { Slider, type SliderMethods } from './Slider';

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
  const row = useRef<SliderMethods>(null);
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

  const buttons =
    open &&
    actions.map(({ label, icon: Glyph, tone = 'marigold', onPress }) => (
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
          gap: SPACE.tight,
          marginLeft: SPACE.near,
          borderRadius: RADIUS.block,
          backgroundColor: wash(palette[tone]),
          opacity: pressed ? 0.6 : 1,
        })}
      >
        <Glyph size="$icon" color={palette[tone]} />
        <Caption color={palette[tone]} textAlign="center">
          {label}
        </Caption>
      </Pressable>
    ));
  const behind = (
    <View style={{ flexDirection: 'row', width: actions.length * 88 }}>{buttons}</View>
  );
  return (
    <SwipedContext value={open}>
      <Slider ref={row} onOpen={setOpen} behind={behind}>
        {children}
      </Slider>
    </SwipedContext>
  );
}
