import { createContext, type ReactNode } from 'react';
import { SPACE } from '@/theme/scale';

/** What the navigator tells the screen that it holds. */
export interface Frame {
  /** Left out on a tab's own screen. */
  onBack?: () => void;
  /** Zero where there is no tab bar. */
  tabBarHeight: number;
  /** What the side rail takes of a wide window. Zero where there is none. */
  railWidth: number;
  /** True for a screen's first frame, which answers the tap with the title alone. */
  opening?: boolean;
  /** Shown under every screen's title. */
  banner?: ReactNode;
}

export const FrameContext = createContext<Frame>({ tabBarHeight: 0, railWidth: 0 });

/** False while another screen is over this one. Apart from the frame, so that leaving redraws little. */
export const FocusedContext = createContext(true);

/** The padding that keeps scrolling content in its column and clear of the bars. */
export const BodyPaddingContext = createContext({
  paddingHorizontal: SPACE.margin,
  paddingBottom: SPACE.margin,
});
