import { type ReactNode, useContext, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/platform/keyboard';
import { SIZE, SPACE } from '@/theme/scale';
import { BodyPaddingContext, FrameContext } from './frame';
import { Column, Divider } from './layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenHeaderProps {
  /** `scroll` pads and spaces its children. `list` holds a `PagedList`. `fill` just pads. */
  body?: 'scroll' | 'list' | 'fill';
  /** Stays under the title while the body scrolls, such as a search box. */
  toolbar?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Pull to refresh, for a `scroll` body. */
  onRefresh?: () => unknown;
  /** Off while a finger draws, as on the signature pad. */
  scrollEnabled?: boolean;
  /** Keeps a screen that has only one column from spreading across a desk. */
  narrow?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

export function Screen({
  body = 'scroll',
  toolbar,
  footer,
  onRefresh,
  scrollEnabled,
  narrow = false,
  maxWidth = narrow ? SIZE.column : undefined,
  children,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { tabBarHeight, railWidth, opening } = useContext(FrameContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);

  const room = width - railWidth;
  const [margin, widest] = railWidth
    ? [SPACE.desk, SIZE.desk]
    : [SPACE.margin + insets.left, SIZE.column];
  const gutter = Math.max(margin, (room - (maxWidth ?? widest)) / 2);
  // Across two columns, the toolbar keeps to the first and the footer to the second.
  const otherColumn = railWidth && !maxWidth ? (room + SPACE.gutter) / 2 - gutter : 0;
  const barHeight = tabBarHeight + insets.bottom;
  const paddingBottom = footer ? SPACE.margin : barHeight + SPACE.margin;
  const padding = useMemo(
    () => ({ paddingHorizontal: gutter, paddingBottom }),
    [gutter, paddingBottom]
  );

  return (
    <Column
      flex={1}
      backgroundColor="$ground"
      paddingTop={insets.top + (railWidth ? SPACE.margin : SPACE.near)}
    >
      <Column gap="$near" paddingHorizontal={gutter} paddingBottom="$near">
        <ScreenHeader {...header} actions={!opening && header.actions} />
        {toolbar && !opening ? (
          <Column gap="$near" paddingRight={otherColumn}>
            {toolbar}
          </Column>
        ) : null}
      </Column>
      {opening ? null : body === 'scroll' ? (
        <KeyboardAwareScrollView
          style={{ flex: 1 }}
          contentContainerStyle={{
            ...padding,
            flexGrow: 1,
            paddingTop: SPACE.tight,
            gap: SPACE.margin,
          }}
          bottomOffset={(footer ? footerHeight : 0) + 40}
          keyboardShouldPersistTaps="handled"
          scrollEnabled={scrollEnabled}
          refreshControl={refreshControl}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Column flex={1} {...(body === 'fill' && { ...padding, gap: SPACE.margin })}>
          <BodyPaddingContext value={padding}>{children}</BodyPaddingContext>
        </Column>
      )}
      {footer && !opening ? (
        <KeyboardStickyView offset={{ opened: barHeight }}>
          <Column backgroundColor="$ground" paddingBottom={barHeight}>
            <Divider />
            <Column
              gap="$near"
              paddingLeft={gutter + otherColumn}
              paddingRight={gutter}
              paddingVertical="$apart"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </Column>
          </Column>
        </KeyboardStickyView>
      ) : null}
    </Column>
  );
}
