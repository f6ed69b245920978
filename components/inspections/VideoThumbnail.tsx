import { type ReactElement, useEffect, useState } from 'react';

import { StyleSheet } from 'react-native';

import { Image } from 'expo-image';

import { CartScene } from '@/components/ui/CartScene';
import { radii } from '@/constants/theme';
import { useSession } from '@/contexts/sessionContext';
import { logError } from '@/lib/utils/logError';

export const THUMBNAIL_SIZE = 64;

interface VideoThumbnailProps {
  localUri: string;
}

/** A frame of the video, or the cart drawing when this phone has none. */
export function VideoThumbnail({
  localUri,
}: VideoThumbnailProps): ReactElement {
  const { videoFiles } = useSession().services;
  // Keyed by `localUri`, because a list recycles this component between rows.
  const [imageUris, setImageUris] = useState<Record<string, string | null>>({});
  const imageUri = imageUris[localUri];

  useEffect(() => {
    videoFiles
      .getThumbnailUri(localUri)
      .then(
        (uri) => setImageUris((uris) => ({ ...uris, [localUri]: uri })),
        logError
      );
  }, [localUri, videoFiles]);

  if (!imageUri) {
    return (
      <CartScene
        isSquare
        style={styles.thumbnail}
      />
    );
  }
  return (
    <Image
      aria-hidden
      source={{ uri: imageUri }}
      recyclingKey={localUri}
      // The source is a local file, so a disk cache would only duplicate it.
      cachePolicy="memory"
      contentFit="cover"
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, aspectRatio: 1, borderRadius: radii.row },
});
