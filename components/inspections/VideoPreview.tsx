import { type ReactElement, useEffect, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { Banner } from '@/components/ui/Banner';
import { radii } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { useSession } from '@/contexts/sessionContext';
import { logError } from '@/lib/utils/logError';
import { t } from '@/translation';

interface VideoPreviewProps {
  localUri: string;
}

/** Plays a video that is stored on this phone. */
export function VideoPreview({ localUri }: VideoPreviewProps): ReactElement {
  const { colors } = useAppTheme();
  const { videoFiles, views } = useSession().services;
  // Undefined while resolving, and null when the file is missing or unplayable.
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    videoFiles.resolveUri(localUri).then(setUri, logError);
  }, [localUri, videoFiles]);

  if (uri === null) {
    return (
      <Banner
        tone="danger"
        icon={IconVideoOff}
        message={t('inspections.video.playbackError')}
      />
    );
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.videoBackground }]}>
      {uri ? (
        <views.VideoPlayer
          uri={uri}
          aria-label={t('inspections.steps.video')}
          autoPlay
          onError={() => setUri(null)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // A square frame fits portrait and landscape videos equally well.
  frame: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
