import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, radius, spacing } from '@/theme/tokens';
import { ColorSchemeContext, createStylesHook } from '@/theme/useTheme';

import { Photo } from './Photo';
import { IconButton } from './ui/IconButton';
import { Overlay } from './ui/Overlay';
import { Touchable } from './ui/Touchable';

const MAXIMUM_ZOOM = 4;

function PhotoViewer({
  photoPath,
  onClose,
}: {
  photoPath: string;
  onClose: () => void;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <Overlay label="Photo" isVisible onClose={onClose}>
      <ColorSchemeContext value="dark">
        <ScrollView centerContent maximumZoomScale={MAXIMUM_ZOOM} style={styles.viewer}>
          <View style={{ width, height }}>
            <Photo photoPath={photoPath} contentFit="contain" />
          </View>
        </ScrollView>
        <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      </ColorSchemeContext>
    </Overlay>
  );
}

interface PhotoPreviewProps {
  photoPath: string;
  placeholder?: ReactNode;
}

/** A wide crop of the photo, which opens full screen when tapped. */
export function PhotoPreview({ photoPath, placeholder }: PhotoPreviewProps): ReactElement {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable label="View photo" onPress={() => setIsViewerOpen(true)} style={styles.preview}>
        <Photo photoPath={photoPath} placeholder={placeholder} />
      </Touchable>
      {isViewerOpen && <PhotoViewer photoPath={photoPath} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    width: '100%',
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  viewer: { flex: 1, backgroundColor: colors.viewer },
  closeButton: { position: 'absolute', right: GUTTER },
}));
