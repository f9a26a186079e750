import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { contentColumn, GUTTER, spacing } from '@/theme/tokens';

import { ScreenContext } from './ScreenContext';

/** Leaves room under the focused field for its error message. */
const FIELD_CLEARANCE = 64;

/** Keeps the focused field above the keyboard and the screen's footer. */
export function FieldAwareScrollView(props: ScrollViewProps): ReactElement {
  const { footerHeight } = use(ScreenContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const { onScroll, bottomPadding } = use(ScreenContext);
  return (
    <FieldAwareScrollView
      onScroll={onScroll}
      scrollEventThrottle={32}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      {children}
    </FieldAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
  },
});
