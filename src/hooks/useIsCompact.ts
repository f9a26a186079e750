import { useWindowDimensions } from 'react-native';

/** Below this width, in points at the default text size, side-by-side content no longer fits. */
const COMPACT_WIDTH = 300;

/** True when the system text is so large for this screen that rows must stack their parts. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
