import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme/tokens';

/** The space between two cards of a ScreenList. */
export function ListGap(): ReactElement {
  return <View style={{ height: spacing.sm }} />;
}
