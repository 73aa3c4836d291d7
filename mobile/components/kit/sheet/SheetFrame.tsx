import BottomSheet from '@gorhom/bottom-sheet';
import { X } from '@icons/X';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/appearance';
import { MARGIN, SHEET_WIDTH } from '@/theme/metrics';
import { SubmitContext } from '../form/useSubmit';
import { FrameContext } from '../frame';
import { Column, Row } from '../layout';
import { Pill } from '../Pill';
import { RetryToast } from '../RetryToast';
import { Heading } from '../text';
import { withdrawRetryOffer } from '../toast';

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
const TALL = ['90%'];
const SLIDE = { duration: 220 };
// A browser scrolls a merely hidden overflow to reach a focused field that is sliding in.
const CLIPPED = (IN_BROWSER ? { overflow: 'clip' } : {}) as ViewStyle;

const TitleContext = createContext({ title: '', close: (): void => {} });

function TitleBar(): ReactNode {
  const { title, close } = useContext(TitleContext);
  return (
    <Column paddingTop={8} paddingLeft={MARGIN} paddingRight={4} paddingBottom={4}>
      <Column
        alignSelf="center"
        width={36}
        height={4}
        borderRadius="$pill"
        backgroundColor="$line"
      />
      <Row gap={8}>
        <Heading flex={1} aria-level={2} paddingVertical={8}>
          {title}
        </Heading>
        <Pill kind="plain" icon={X} label="Close" onPress={close} />
      </Row>
    </Column>
  );
}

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
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { focused } = useContext(FrameContext);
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

  const close = async (): Promise<void> => {
    if (!mayClose || (await mayClose())) onClose();
  };
  return (
    <Modal
      visible={focused !== false}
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
            <TitleContext value={{ title, close }}>
              <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                topInset={top + 24}
                snapPoints={tall ? TALL : undefined}
                enableDynamicSizing={!tall}
                enablePanDownToClose={!mayClose}
                // In a browser, a drag in the content selects text.
                enableContentPanningGesture={!IN_BROWSER}
                animationConfigs={SLIDE}
                handleComponent={TitleBar}
                backgroundComponent={null}
                // Detached, it does no clipping of its own, which leaves that to CLIPPED.
                detached={IN_BROWSER}
                style={[
                  styles.panel,
                  {
                    marginHorizontal: Math.max(0, (width - SHEET_WIDTH) / 2),
                    backgroundColor: palette.sheet,
                    borderColor: palette.line,
                  },
                ]}
                onClose={() => mounted.current && onClose()}
              >
                {/* Enter in a sheet must not submit the form behind it. */}
                <SubmitContext value={undefined}>{children}</SubmitContext>
              </BottomSheet>
            </TitleContext>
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
  panel: {
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
