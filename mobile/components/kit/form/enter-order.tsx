import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type HostInstance, Keyboard, Platform } from 'react-native';
import { useIsDesk } from '@/theme/desk';
import { SubmitContext } from './submit-context';

interface Stop {
  node: RefObject<HostInstance | null>;
  /** Enter goes past it. */
  passed?: boolean | undefined;
  /** Once it has the focus. */
  onArrive?: (() => void) | undefined;
}

export const StopsContext = createContext<Set<Stop> | undefined>(undefined);

/** Within it, Enter or a keypad's Next goes through the fields as they are drawn, and submits after the last. */
export function EnterOrder({ children }: { children: ReactNode }): ReactNode {
  const [stops] = useState(() => new Set<Stop>());
  return <StopsContext value={stops}>{children}</StopsContext>;
}

/** At a desk Enter stops at every row. A phone's Next stops only where there is something to type. */
export function useHasKeyboard(): boolean {
  return useIsDesk() && Platform.OS === 'web';
}

/** Puts a typist's focus on this as the screen opens. */
export function useFirstFocus(node: RefObject<HostInstance | null>, wanted = true): void {
  const takesFocus = useRef(useHasKeyboard() && wanted);
  useEffect(() => {
    if (takesFocus.current) node.current?.focus();
  }, [node]);
}

const FOLLOWING = 4;

const isBefore = (one: Stop, other: Stop): boolean =>
  Boolean(
    other.node.current &&
      (one.node.current?.compareDocumentPosition(other.node.current) ?? 0) & FOLLOWING
  );

/** Joins the form's `EnterOrder`, if it has one, and gives the function that moves on from here. */
export function useEnterStop(stop: Stop): (() => void) | undefined {
  const stops = useContext(StopsContext);
  const submit = useContext(SubmitContext);
  useLayoutEffect(() => {
    stops?.add(stop);
    return () => void stops?.delete(stop);
  });
  if (!stops) return undefined;
  return () => {
    const [next] = [...stops]
      .filter((other) => !other.passed && isBefore(stop, other))
      .sort((one, other) => (isBefore(one, other) ? -1 : 1));
    if (!next) return void (submit ? submit() : Keyboard.dismiss());
    next.node.current?.focus();
    next.onArrive?.();
  };
}
