import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '@/theme/tokens';
import { ColorSchemeContext, createStylesHook } from '@/theme/useTheme';

import { Photo } from './Photo';
import { IconButton } from './ui/IconButton';
import { Overlay } from './ui/Overlay';

const MAXIMUM_SCALE = 5;

/** Keeps the zoomed photo from being dragged past its own edge. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

interface PhotoViewerProps {
  photoPath: string;
  onClose: () => void;
}

/** Full screen, with pinch to zoom and drag to pan. */
export function PhotoViewer({ photoPath, onClose }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAXIMUM_SCALE));
    }),
    Gesture.Pan().onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <Overlay label="Photo" isVisible onClose={onClose}>
      <ColorSchemeContext value="dark">
        <GestureHandlerRootView style={styles.viewer}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.fill}>
              <Animated.View style={[styles.fill, zoomStyle]}>
                <Photo photoPath={photoPath} contentFit="contain" />
              </Animated.View>
            </View>
          </GestureDetector>
          <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewer },
  fill: { flex: 1 },
  closeButton: { position: 'absolute', right: GUTTER },
}));
