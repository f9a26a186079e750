import { createContext } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** What a Screen tells the scrolling content inside it. */
export interface ScreenLayout {
  onScroll?: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Padding that lets the last row clear the tab bar or the home indicator. */
  bottomPadding: number;
  footerHeight: number;
}

export const ScreenContext = createContext<ScreenLayout>({ bottomPadding: 0, footerHeight: 0 });

/** The height that the floating tab bar covers; 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);
