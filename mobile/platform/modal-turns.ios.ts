import { useEffect, useId } from 'react';
import { create } from 'zustand';
import type { Turn } from './modal-turns';

// React Native presents and dismisses a view controller for each modal, and never checks
// that UIKit did so. UIKit ignores a second one presented from the same parent, and a
// dismissal sent to one that has a child closes only the child. So they change one by one.

/** An unmounted modal reports no dismissal, so a turn also ends after this long. */
const LONGEST_TURN_MS = 200;

const useModals = create(() => ({ shown: [] as string[], changing: false }));
let timer: ReturnType<typeof setTimeout> | undefined;

function endTurn(): void {
  clearTimeout(timer);
  useModals.setState({ changing: false });
}

function takeTurn(shown: string[]): void {
  clearTimeout(timer);
  timer = setTimeout(endTurn, LONGEST_TURN_MS);
  useModals.setState({ shown, changing: true });
}

/** `depth` is the number of modals that this one is mounted in. */
export function useModalTurn(wanted: boolean, depth: number): Turn {
  const id = useId();
  const visible = useModals().shown.includes(id);
  useEffect(() => {
    const { shown, changing } = useModals.getState();
    if (changing) return;
    if (wanted && shown.length === depth) takeTurn([...shown, id]);
    if (!wanted && shown.at(-1) === id) takeTurn(shown.slice(0, -1));
  });
  useEffect(
    () => () => {
      const { shown } = useModals.getState();
      if (shown.includes(id)) takeTurn(shown.filter((other) => other !== id));
    },
    [id]
  );
  return { visible, onChanged: endTurn };
}

export function afterTopModal(close: () => void): void {
  const top = useModals.getState().shown.at(-1);
  if (top === undefined) {
    close();
    return;
  }
  const stop = useModals.subscribe(({ shown, changing }) => {
    if (changing || shown.includes(top)) return;
    stop();
    close();
  });
}
