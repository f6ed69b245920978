import type { ReactElement } from 'react';

import IconCameraOff from '@tabler/icons-react-native/IconCameraOff';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import IconVideo from '@tabler/icons-react-native/IconVideo';

import { useLinks } from '@/components/links/useLinks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { VideoSource } from '@/domain/videos/types';
import { VIDEO_SOURCES } from '@/lib/services/videoCapture';
import { t } from '@/translation';

interface VideoSourceButtonsProps {
  deniedSources: VideoSource[];
  activeSource: VideoSource | null;
  onSelect: (source: VideoSource) => void;
}

/** A button for each allowed source, and a way to allow the denied ones. */
export function VideoSourceButtons({
  deniedSources,
  activeSource,
  onSelect,
}: VideoSourceButtonsProps): ReactElement {
  const { openPhoneSettings } = useLinks();
  const allowedSources = VIDEO_SOURCES.filter(
    (source) => !deniedSources.includes(source)
  );
  const denial = allowedSources.length === 0 ? 'both' : deniedSources[0];

  return (
    <>
      {allowedSources.length > 0 && (
        <ButtonRow>
          {allowedSources.map((source, index) => (
            <Button
              key={source}
              label={t(`inspections.video.open.${source}`)}
              icon={source === 'camera' ? IconVideo : IconPhoto}
              variant={index === 0 ? 'primary' : 'secondary'}
              size="compact"
              loading={activeSource === source}
              onPress={() => onSelect(source)}
            />
          ))}
        </ButtonRow>
      )}
      {denial && (
        <Banner
          tone={denial === 'library' ? 'neutral' : 'warning'}
          icon={denial === 'library' ? IconPhotoOff : IconCameraOff}
          title={t(`inspections.video.denied.${denial}.title`)}
          message={t(`inspections.video.denied.${denial}.message`)}
          action={{
            label: t('common.openSettings'),
            onPress: openPhoneSettings,
          }}
          actionPosition="below"
        />
      )}
    </>
  );
}
