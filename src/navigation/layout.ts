import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../styles/theme';

const TABLET_MIN_SIDE = 600;
const FULL_SIDEBAR_MIN_WIDTH = 1280;
const SPLIT_VIEW_MIN_WIDTH = 740;
const WIDE_PANE_MIN_WIDTH = 700;
export const RAIL_WIDTH = 100;
const SIDEBAR_WIDTH = 208;

interface WindowLayout {
  /** 0 when the tabs are a bottom bar. */
  sidebarWidth: number;
  contentWidth: number;
  /** The left pane's width while a detail screen is open; 0 when the window cannot split. */
  listPaneWidth: number;
}

function getWindowLayout(width: number, height: number): WindowLayout {
  if (Math.min(width, height) < TABLET_MIN_SIDE) {
    return {sidebarWidth: 0, contentWidth: width, listPaneWidth: 0};
  }
  const sidebarWidth = width >= FULL_SIDEBAR_MIN_WIDTH ? SIDEBAR_WIDTH : RAIL_WIDTH;
  const contentWidth = width - sidebarWidth;
  const listPaneWidth = contentWidth >= 1000 ? 360 : 300;
  return {
    sidebarWidth,
    contentWidth,
    listPaneWidth: width >= SPLIT_VIEW_MIN_WIDTH ? listPaneWidth : 0,
  };
}

export function useWindowLayout(): WindowLayout {
  const {width, height} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  return getWindowLayout(width - left - right, height);
}

export const PaneWidthContext = createContext<number | null>(null);

/** The width available to the current screen. Screens size by this, not by the window. */
export function usePaneWidth(): number {
  const {width} = useWindowDimensions();
  return useContext(PaneWidthContext) ?? width;
}

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The bottom padding that keeps content clear of the floating tab bar and the home indicator. */
export function useBottomInset(): number {
  const hasTabBar = useWindowLayout().sidebarWidth === 0;
  return useTabBarOffset() + (hasTabBar ? sizes.tabBar : 0) + spacing.lg;
}

/** True when the current pane has room for two columns. */
export function useIsWidePane(): boolean {
  return usePaneWidth() >= WIDE_PANE_MIN_WIDTH;
}
