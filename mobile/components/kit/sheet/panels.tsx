import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/appearance';
import { RADIUS, SIZE, SPACE } from '@/theme/scale';
import { SheetTitle } from './SheetTitle';

interface PanelProps {
  tall: boolean;
  /** Left out, dragging down does not close it. */
  onDraggedAway?: () => void;
  children: ReactNode;
}

const IN_BROWSER = Platform.OS === 'web';
const TALL = ['90%'];
const SLIDE = { duration: 220 };
const CORNER = RADIUS.panel;

/** On a phone, a sheet rises from the foot, where the thumb is. */
export function BottomPanel({ tall, onDraggedAway, children }: PanelProps): ReactNode {
  const { sheet, line } = usePalette();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max(0, (width - SIZE.dialog) / 2);
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={top + 24}
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      enablePanDownToClose={Boolean(onDraggedAway)}
      // In a browser, a drag in the content selects text.
      enableContentPanningGesture={!IN_BROWSER}
      animationConfigs={SLIDE}
      handleComponent={SheetTitle}
      backgroundComponent={null}
      // Detached, it does no clipping of its own, which leaves that to the frame.
      detached={IN_BROWSER}
      style={[
        styles.bottom,
        { marginHorizontal, backgroundColor: sheet, borderColor: line },
      ]}
      onClose={onDraggedAway}
    >
      {children}
    </BottomSheet>
  );
}

/** At a desk, it is a dialog in the middle of the window. */
export function DialogPanel({ tall, children }: PanelProps): ReactNode {
  const { sheet, line } = usePalette();
  return (
    <View style={styles.middle}>
      <View
        style={[
          styles.dialog,
          tall && styles.tall,
          { backgroundColor: sheet, borderColor: line },
        ]}
      >
        <SheetTitle />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: {
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
    borderWidth: StyleSheet.hairlineWidth,
  },
  middle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.desk,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: SIZE.dialog,
    maxWidth: '100%',
    maxHeight: '100%',
    borderRadius: CORNER,
    borderWidth: 1,
    overflow: 'hidden',
  },
  tall: { height: SIZE.tallDialog },
});
