import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useIsCompact } from '@/hooks/useIsCompact';
import { useToastStore } from '@/state/toastStore';
import { contentColumn, GUTTER, motion, radius, spacing } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const DISPLAY_DURATION_MS = 4000;
/** Long enough to reach Undo in gloves, or with a screen reader. */
const ACTION_DISPLAY_DURATION_MS = 10_000;

/**
 * Shows the current toast `bottomOffset` above the bottom of its parent. Each screen and sheet has
 * its own outlet, so a toast clears that screen's buttons and is never hidden behind a modal.
 */
export function ToastOutlet({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const store = useToastStore();
  const outletId = useId();
  const toast = useStore(store, ({ toast, outletIds }) =>
    outletIds[outletIds.length - 1] === outletId ? toast : null,
  );

  useEffect(() => {
    store.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
    return () =>
      store.setState(({ outletIds }) => ({ outletIds: outletIds.filter((id) => id !== outletId) }));
  }, [store, outletId]);

  useEffect(() => {
    if (toast === null) return;
    const durationMs = toast.action ? ACTION_DISPLAY_DURATION_MS : DISPLAY_DURATION_MS;
    const timer = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (toast === null) return null;
  const { message, tone, action } = toast;
  return (
    <View style={[styles.position, { bottom: bottomOffset + spacing.sm }]}>
      <Animated.View entering={FadeInDown.duration(motion.quick.duration)} style={styles.toast}>
        <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
        <Text
          role="alert"
          variant="label"
          style={[styles.message, isCompact && styles.fullWidthMessage]}
        >
          {message}
        </Text>
        {action && (
          <Button
            variant="tinted"
            title={action.label}
            onPress={() => {
              store.setState({ toast: null });
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  position: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  toast: {
    ...contentColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flexGrow: 1, flexBasis: 0 },
  // Leaves room for the icon only, which puts the action on the next line.
  fullWidthMessage: { flexBasis: '85%' },
}));
