import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { radius, spacing } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { Button } from './Button';
import { EqualColumns } from './EqualColumns';
import { Overlay, Scrim } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Details below the message. */
  children?: ReactNode;
  cancelTitle?: string;
  onCancel: () => void;
  /** Left out for a dialog that only informs. */
  confirm?: { title: string; onPress: () => void; isDestructive?: boolean };
}

/** A tap outside does nothing, so that a stray one cannot cancel a long-running task. */
export function Dialog({
  isVisible,
  title,
  message,
  children,
  cancelTitle = 'Cancel',
  onCancel,
  confirm,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay label={title} isVisible={isVisible} onClose={onCancel}>
      <View style={styles.container}>
        <Scrim />
        <View style={styles.card} onAccessibilityEscape={onCancel}>
          <ScrollView
            persistentScrollbar
            // Focusable, so that a keyboard can scroll a long message.
            tabIndex={0}
            contentContainerStyle={styles.body}
            alwaysBounceVertical={false}
          >
            <Text role="heading" variant="screenTitle">
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
            {children}
          </ScrollView>
          <EqualColumns minimumWidth={110}>
            <Button title={cancelTitle} onPress={onCancel} />
            {confirm && (
              <Button
                title={confirm.title}
                variant={confirm.isDestructive ? 'destructive' : 'tinted'}
                onPress={() => {
                  if (confirm.isDestructive) playHaptic('destructive');
                  confirm.onPress();
                }}
              />
            )}
          </EqualColumns>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  body: { gap: spacing.sm },
}));
