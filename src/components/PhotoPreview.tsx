import { useState, type ReactElement, type ReactNode } from 'react';

import { radius } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from './ui/Touchable';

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
}));
