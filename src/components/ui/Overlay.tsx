import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/useTheme';

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  isVisible: boolean;
  /** Also called by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** An edge-to-edge modal window. On iOS, one opened from another must be rendered inside it. */
export function Overlay({ label, isVisible, onClose, children }: OverlayProps): ReactElement {
  // A modal window would otherwise cover a screen that a tapped reminder opens above its own.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible && isScreenFocused}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** The dimmed background. Screen readers skip it, because every overlay has a closing button. */
export function Scrim({ onPress }: { onPress?: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress?.()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
