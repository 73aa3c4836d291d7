import { type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { KeyPress } from '../press';
import { useEnterStop, useFirstFocus, useHasKeyboard } from './enter-order';
import type { PickRowProps } from './FieldRow';

export interface PickingOptions {
  /** While it is empty, Enter opens it in place of going past. */
  required?: boolean | undefined;
  disabled?: boolean | undefined;
  /** At a desk, the form starts here. */
  autoFocus?: boolean | undefined;
  ref?: Ref<View> | undefined;
}

interface Picking {
  isOpen: boolean;
  close: () => void;
  /** Has the form go on to its next field once the sheet closes, as it does for a typist. */
  leadOn: () => void;
  row: Pick<PickRowProps, 'ref' | 'onPress' | 'onKeyDown'>;
}

/** The state of a row that opens a sheet, and its place in the form's `EnterOrder`. */
export function usePicking(
  hasValue: boolean,
  { required, disabled, autoFocus, ref }: PickingOptions
): Picking {
  const [isOpen, setOpen] = useState(false);
  const node = useRef<View>(null);
  useImperativeHandle(ref, () => node.current as View, []);
  const hasKeyboard = useHasKeyboard();
  useFirstFocus(node, Boolean(autoFocus));

  const leadsOn = useRef(false);
  const leadOn = (): void => {
    leadsOn.current = true;
  };
  const openAndLeadOn = (): void => {
    leadOn();
    setOpen(true);
  };
  const isMissing = required && !hasValue;
  const moveOn = useEnterStop({
    node,
    passed: disabled || !(hasKeyboard || isMissing),
    onArrive: isMissing ? openAndLeadOn : undefined,
  });
  const wasOpen = useRef(false);
  // By now the closed sheet has given the focus back to this row.
  useEffect(() => {
    const hasClosed = wasOpen.current && !isOpen;
    wasOpen.current = isOpen;
    if (!hasClosed || !leadsOn.current) return;
    leadsOn.current = false;
    if (hasValue) moveOn?.();
  });

  const onKeyDown = (event: KeyPress): void => {
    if (!moveOn || event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.key === 'Enter' || event.key === ' ') event.preventDefault();
    if (event.key === 'Enter' && !isMissing) moveOn();
    // A letter goes on into the search box that it opens.
    else if (event.key === 'Enter' || event.key.length === 1) openAndLeadOn();
  };
  return {
    isOpen,
    close: () => setOpen(false),
    leadOn,
    row: { ref: node, onPress: () => setOpen(true), onKeyDown },
  };
}
