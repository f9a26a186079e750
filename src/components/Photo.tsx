import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { useLedgerState } from '@/state/LedgerStoreContext';

import { Column } from './ui/Flex';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

interface PhotoProps {
  photoPath: string;
  /** Shown when the file is missing or cannot be decoded. */
  placeholder?: ReactNode;
  contentFit?: ImageContentFit;
}

function MissingPhoto(): ReactElement {
  return (
    <Column gap="xs" align="center" justify="center" style={StyleSheet.absoluteFill}>
      <Icon name="image-outline" size={28} color="muted" />
      <Text variant="secondary" color="muted">
        Photo is missing
      </Text>
    </Column>
  );
}

/** Fills its parent. */
export function Photo({
  photoPath,
  placeholder = <MissingPhoto />,
  contentFit = 'cover',
}: PhotoProps): ReactNode {
  const { photoStorage } = useServices();
  const loadKey = useLedgerState((state) => `${photoPath}:${state.restoreCount}`);
  // The key is kept, not a flag, because a list recycles this component for other photos.
  const [failedLoadKey, setFailedLoadKey] = useState<string>();
  if (failedLoadKey === loadKey) return placeholder;
  return (
    <Image
      testID="photo"
      source={{ uri: photoStorage.getPhotoUri(photoPath) }}
      accessibilityLabel=""
      recyclingKey={photoPath}
      contentFit={contentFit}
      // A disk cache would keep a copy of the photo after it is deleted.
      cachePolicy="memory"
      onError={() => setFailedLoadKey(loadKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}
