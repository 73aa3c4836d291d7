import {
  type ReactNode,
  useCallback,
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Modal, Platform, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { useModalTurn } from '@/platform/modal-turns';
import { useIsDesk } from '@/theme/desk';
import { StopsContext } from '../form/enter-order';
import { SubmitContext } from '../form/submit-context';
import { FocusedContext } from '../frame';
import { Column } from '../layout';
import { RetryToast } from '../RetryToast';
import { withdrawRetryOffer } from '../toast';
import { BottomPanel, DialogPanel } from './panels';
import { SheetContext } from './SheetTitle';

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** Asked before the user closes it. While it is given, dragging down does not close. */
  mayClose?: () => Promise<boolean>;
  /** A fixed height, for a list. Otherwise it is as tall as its content. */
  tall?: boolean;
  children: ReactNode;
}

const IN_BROWSER = Platform.OS === 'web';
// A browser scrolls a merely hidden overflow to reach a focused field that is sliding in.
const CLIPPED = (IN_BROWSER ? { overflow: 'clip' } : {}) as ViewStyle;

/**
 * The sheet sits in a system modal, not a portal. So its content keeps its React context,
 * focus stays inside it, and Escape or Android's Back closes it.
 */
export function SheetFrame({
  title,
  onClose,
  mayClose,
  tall = false,
  children,
}: SheetFrameProps): ReactNode {
  const focused = useContext(FocusedContext);
  const { depth } = useContext(SheetContext);
  const { visible, onChanged } = useModalTurn(focused, depth);
  // It keeps the shape that it opened in, so that turning a tablet loses nothing typed.
  const [isDialog] = useState(useIsDesk());
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      withdrawRetryOffer();
    };
  }, []);

  // The modal's own record of this is taken too late, once a field inside has the focus.
  const [opener] = useState(() => (IN_BROWSER ? document.activeElement : null));
  useEffect(
    () => () => (opener as HTMLElement | null)?.focus({ preventScroll: true }),
    [opener]
  );

  // A sheet starts below the screen, so its first frame is only the dimming. A typist's next
  // keys would miss it, so one that a key opened is drawn whole.
  const rising = useDeferredValue(false, !isDialog && !opener?.matches(':focus-visible'));
  const Panel = !rising && (isDialog ? DialogPanel : BottomPanel);

  const close = useCallback(async (): Promise<void> => {
    if (!mayClose || (await mayClose())) onClose();
  }, [mayClose, onClose]);
  const sheet = useMemo(
    () => ({ title, close, isDialog, depth: depth + 1 }),
    [title, close, isDialog, depth]
  );
  return (
    <Modal
      visible={visible}
      onShow={onChanged}
      onDismiss={onChanged}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <GestureHandlerRootView style={[styles.scrim, CLIPPED]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Column flex={1}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={close}
              style={StyleSheet.absoluteFill}
            />
            <SheetContext value={sheet}>
              {Panel && (
                <Panel
                  tall={tall}
                  onDraggedAway={
                    mayClose ? undefined : () => mounted.current && onClose()
                  }
                >
                  {/* Enter in a sheet must not submit, or move through, the form behind it. */}
                  <SubmitContext value={undefined}>
                    <StopsContext value={undefined}>{children}</StopsContext>
                  </SubmitContext>
                </Panel>
              )}
            </SheetContext>
          </Column>
        </KeyboardAvoidingView>
        <RetryToast />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: '#000000A6' },
});
