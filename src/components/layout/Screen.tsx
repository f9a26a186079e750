import { useIsFocused } from 'expo-router';
import { use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Flex';
import { ToastOutlet } from '@/components/ui/ToastOutlet';
import { contentColumn, GUTTER, spacing } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { ScreenContext, TabBarHeightContext, type ScreenLayout } from './ScreenContext';

interface ScreenProps {
  header?: ReactNode;
  /** A ScreenScrollView or a ScreenList. */
  children: ReactNode;
  /** Pinned to the bottom, and above the keyboard when it is open. */
  footer?: ReactNode;
}

/** Its own component, so that a focus change does not render the whole screen again. */
function FocusedToastOutlet({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  return useIsFocused() ? <ToastOutlet bottomOffset={bottomOffset} /> : null;
}

export function Screen({ header, children, footer }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coveredHeight = Math.max(use(TabBarHeightContext), insets.bottom);
  const [isScrolled, setIsScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  const hasFooter = Boolean(footer);
  const layout = useMemo(
    (): ScreenLayout => ({
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs),
      bottomPadding: (hasFooter ? 0 : coveredHeight) + spacing.xl,
      footerHeight: Math.max(0, footerHeight - insets.bottom),
    }),
    [hasFooter, coveredHeight, footerHeight, insets.bottom],
  );

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header ? (
        <View style={[styles.header, isScrolled && styles.scrolledHeader]}>
          <View style={styles.headerContent}>{header}</View>
        </View>
      ) : null}
      <ScreenContext value={layout}>{children}</ScreenContext>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <Column gap="sm" style={styles.footerContent}>
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
      <FocusedToastOutlet bottomOffset={hasFooter ? footerHeight : coveredHeight} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { borderBottomWidth: 1, borderBottomColor: colors.background },
  scrolledHeader: { borderBottomColor: colors.border },
  headerContent: { ...contentColumn, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  footerContent: { ...contentColumn, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
}));
