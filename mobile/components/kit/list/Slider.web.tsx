import {
  type PointerEvent,
  type ReactNode,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { SliderProps } from './Slider';

/** A pointer that has moved less than this is still a press. */
const SLOP = 10;
/** Letting go after this much of a drag finishes it. */
const COMMITTED = 40;
const SLIDE_MS = 180;

interface Place {
  offset: number;
  animated: boolean;
}

/**
 * A browser has no second thread for gestures, so Reanimated would gain nothing here, and
 * it is slow to load and to set up for each row.
 */
export function Slider({ ref, onOpen, behind, children }: SliderProps): ReactNode {
  const [{ offset, animated }, setPlace] = useState<Place>({
    offset: 0,
    animated: false,
  });
  const back = useRef<HTMLDivElement>(null);
  const grip = useRef<{ x: number; offset: number; dragging: boolean }>(null);
  const width = (): number => back.current?.offsetWidth ?? 0;

  function snap(open: boolean): void {
    setPlace({ offset: open ? width() : 0, animated: true });
    if (!open) setTimeout(() => grip.current?.dragging || onOpen(false), SLIDE_MS);
  }

  useImperativeHandle(ref, () => ({
    close: () => snap(false),
    reset: () => setPlace({ offset: 0, animated: false }),
  }));

  function move({ buttons, clientX, currentTarget, pointerId }: PointerEvent): void {
    if (!grip.current || buttons === 0) return;
    const pulled = grip.current.x - clientX;
    if (!grip.current.dragging) {
      if (Math.abs(pulled) < SLOP) return;
      grip.current.dragging = true;
      currentTarget.setPointerCapture(pointerId);
      onOpen(true);
    }
    const reached = Math.min(Math.max(grip.current.offset + pulled, 0), width());
    setPlace({ offset: reached, animated: false });
  }

  function letGo(): void {
    const held = grip.current;
    grip.current = null;
    if (!held || (!held.dragging && offset === 0)) return;
    const wasOpen = held.offset > 0;
    const changed = !held.dragging || Math.abs(offset - held.offset) > COMMITTED;
    snap(changed ? !wasOpen : wasOpen);
  }

  return (
    <div style={{ position: 'relative', overflow: 'hidden' }}>
      <div
        ref={back}
        style={{ position: 'absolute', inset: '0 0 0 auto', display: 'flex' }}
      >
        {behind}
      </div>
      <div
        onPointerDown={({ clientX }) => {
          grip.current = { x: clientX, offset, dragging: false };
        }}
        onPointerMove={move}
        onPointerUp={letGo}
        onPointerCancel={letGo}
        style={{
          position: 'relative',
          display: 'grid',
          gridTemplateColumns: '100%',
          touchAction: 'pan-y pinch-zoom',
          userSelect: 'none',
          translate: offset ? -offset : undefined,
          transition: animated ? `translate ${SLIDE_MS}ms ease-out` : undefined,
        }}
      >
        {children}
      </div>
    </div>
  );
}
