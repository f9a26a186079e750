import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { contentColumn, GUTTER, motion, radius, spacing } from '@/theme/tokens';
import { HEADER_FONT_SCALE } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Overlay, Scrim } from './Overlay';
import { Text } from './Text';
import { ToastOutlet } from './ToastOutlet';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by Close, a tap outside, a downward drag and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
}

const ENTRY_OFFSET = 160;
const CLOSING_DRAG_DISTANCE = 90;

/** A sheet without a modal window, for a route that is itself presented as a transparent modal. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = Math.max(insets.bottom, spacing.lg);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useScrollToFocusedInput();

  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => {
    offset.set(withTiming(0, motion.quick));
  }, [offset]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  // The panel springs back either way, because `onClose` may ask about unsaved changes first.
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withSpring(0, motion.spring));
      if (event.translationY > CLOSING_DRAG_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.lg - bottomPadding}
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, offsetStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Row>
                <Column grow>
                  <Text
                    role="heading"
                    variant="screenTitle"
                    maxFontSizeMultiplier={HEADER_FONT_SCALE}
                  >
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text
                      variant="secondary"
                      color="secondary"
                      maxFontSizeMultiplier={HEADER_FONT_SCALE}
                    >
                      {subtitle}
                    </Text>
                  ) : null}
                </Column>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomPadding }]}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Column
              gap="sm"
              style={[styles.footer, { paddingBottom: bottomPadding }]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </Column>
          ) : null}
          <ToastOutlet bottomOffset={footer ? footerHeight : bottomPadding} />
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

/** Its children are mounted only while it is visible. */
export function Sheet({
  isVisible = true,
  ...props
}: SheetProps & { isVisible?: boolean }): ReactElement {
  return (
    <Overlay label={props.title} isVisible={isVisible} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  header: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  footer: { paddingHorizontal: GUTTER, paddingTop: spacing.md },
}));
