import type { ReactElement } from 'react';

import { useVideoCapture } from '@/components/inspections/useVideoCapture';
import { useLinks } from '@/components/links/useLinks';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Caption } from '@/components/ui/Caption';
import { presentToast } from '@/components/ui/presentToast';
import { reportStorageError } from '@/components/ui/reportStorageError';
import { useSession } from '@/contexts/sessionContext';
import type { Video, VideoSource } from '@/domain/videos/types';
import { t } from '@/translation';

const SOURCES: VideoSource[] = ['library', 'camera'];

interface ReplaceVideoActionsProps {
  video: Video;
}

export function ReplaceVideoActions({
  video,
}: ReplaceVideoActionsProps): ReactElement {
  const { uploads } = useSession();
  const { openPhoneSettings } = useLinks();
  const { captureVideo, deniedSources, activeSource } = useVideoCapture();
  const sources = SOURCES.filter((source) => !deniedSources.includes(source));

  async function replaceVideo(source: VideoSource): Promise<void> {
    const file = await captureVideo({ source, targetId: video.id });
    if (!file) return;
    await uploads.replaceFile(video, file);
    presentToast({ title: t('videos.replaced') });
  }

  if (sources.length === 0) {
    return (
      <>
        <Caption>{t('videos.sourcesDenied')}</Caption>
        <Button
          label={t('common.openSettings')}
          variant="secondary"
          size="compact"
          onPress={openPhoneSettings}
        />
      </>
    );
  }

  return (
    <ButtonRow>
      {sources.map((source) => (
        <Button
          key={source}
          label={t(`videos.replace.${source}`)}
          variant={source === sources.at(-1) ? 'primary' : 'secondary'}
          size="compact"
          loading={activeSource === source}
          onPress={() => replaceVideo(source).catch(reportStorageError)}
        />
      ))}
    </ButtonRow>
  );
}
