import type { ReactElement } from 'react';

import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { VideoPreview } from '@/components/inspections/VideoPreview';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/contexts/sessionContext';
import type { DocumentResult } from '@/hooks/useMergedDocument';
import { t } from '@/translation';

import { PlayerNotice } from './PlayerNotice';
import { UploadedVideoPlayer } from './UploadedVideoPlayer';

interface InspectionVideoProps {
  result: DocumentResult<'videos'>;
}

export function InspectionVideo({
  result: { document: video, ...loadState },
}: InspectionVideoProps): ReactElement {
  const { userId } = useSession();

  if (video?.state === 'uploaded') {
    return (
      <UploadedVideoPlayer
        key={video.id}
        videoId={video.id}
      />
    );
  }
  if (video?.state === 'discarded') {
    return (
      <PlayerNotice
        icon={IconVideoOff}
        tone="danger"
        title={t('evidence.state.discarded')}
        message={t('evidence.player.discarded')}
      />
    );
  }
  if (video?.user_id === userId) {
    return (
      <>
        <VideoPreview localUri={video.local_uri} />
        <Banner
          tone="warning"
          icon={IconCloudUpload}
          message={t('evidence.player.queuedHere')}
        />
      </>
    );
  }

  return (
    <LoadGuard
      {...loadState}
      status={video ? 'ready' : loadState.status}
    >
      <PlayerNotice
        icon={IconCloudUpload}
        tone="warning"
        title={t('evidence.state.queued')}
        message={t('evidence.player.queued')}
      />
    </LoadGuard>
  );
}
