import { type ReactElement, useState } from 'react';

import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import type { VideoSource } from '@/domain/videos/types';
import { getCaptureChanges } from '@/lib/inspections/getCaptureChanges';
import { t } from '@/translation';

import { AttachedVideoRow } from './AttachedVideoRow';
import { StepSection } from './StepSection';
import { VideoSourceButtons } from './VideoSourceButtons';
import { describeVideoFailure } from './describeVideoFailure';
import type { DraftEditor } from './useDraftEditor';
import type { VideoCaptureControls } from './useVideoCapture';

interface VideoSectionProps {
  editor: DraftEditor;
  capture: VideoCaptureControls;
}

export function VideoSection({
  editor,
  capture,
}: VideoSectionProps): ReactElement {
  const [isRetaking, setIsRetaking] = useState(false);
  const { id, video, video_failure } = editor.draft;

  async function attachVideo(source: VideoSource): Promise<void> {
    setIsRetaking(false);
    // Android can end the app behind the camera; the result then needs a draft.
    await editor.persistDraft();
    const result = await capture.requestCapture({ source, targetId: id });
    if (result) editor.changeDraft(getCaptureChanges(result));
  }

  const sourceButtons = (
    <VideoSourceButtons
      deniedSources={capture.deniedSources}
      activeSource={capture.activeSource}
      onSelect={attachVideo}
    />
  );
  const retakeButton = (
    <Button
      label={t('inspections.video.retake')}
      variant="secondary"
      size="compact"
      loading={capture.activeSource !== null}
      onPress={() => setIsRetaking(true)}
    />
  );

  return (
    <StepSection
      step="video"
      progress={editor.progress}
      title={t('inspections.steps.video')}
      hint={
        video || video_failure ? undefined : t('inspections.video.instructions')
      }
    >
      {video_failure && (
        <Banner
          tone="danger"
          icon={IconVideoOff}
          {...describeVideoFailure(video_failure)}
        />
      )}
      {video ? (
        <AttachedVideoRow
          video={video}
          trailing={retakeButton}
        />
      ) : (
        sourceButtons
      )}
      <BottomSheet
        visible={isRetaking}
        title={t('inspections.video.retakeTitle')}
        subtitle={t('inspections.video.retakeMessage')}
        onClose={() => setIsRetaking(false)}
      >
        {sourceButtons}
      </BottomSheet>
    </StepSection>
  );
}
