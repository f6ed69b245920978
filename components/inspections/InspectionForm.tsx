import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { StackScreen } from '@/components/ui/StackScreen';
import { spacing } from '@/constants/theme';
import { useSession } from '@/contexts/sessionContext';
import { DRAFT_STEPS } from '@/domain/inspections/getDraftProgress';
import { t } from '@/translation';

import { ChecklistSection } from './ChecklistSection';
import { DiscardDraftButton } from './DiscardDraftButton';
import { ReviewSection } from './ReviewSection';
import { VideoSection } from './VideoSection';
import { describeMissingInput } from './describeMissingInput';
import type { DraftEditor } from './useDraftEditor';
import { useVideoCapture } from './useVideoCapture';

interface InspectionFormProps {
  editor: DraftEditor;
  /** Shown at the top of the review step. */
  summary?: ReactNode;
  /** Any notices, and the first step, which selects the cart or truck. */
  children: ReactNode;
}

/** The screen shared by Check In, Check Out and Truck Check. */
export function InspectionForm({
  editor,
  summary,
  children,
}: InspectionFormProps): ReactElement {
  const navigation = useNavigation();
  const capture = useVideoCapture();
  const hasWriteFailed = useStore(
    useSession().drafts.store,
    (state) => state.hasWriteFailed
  );
  const { draft, progress, isSubmitting } = editor;
  const isCapturing = capture.activeSource !== null;
  const stepCount = DRAFT_STEPS.length;
  const doneCount = DRAFT_STEPS.filter((step) => progress[step]).length;
  const missingInput = describeMissingInput(draft, progress);

  function returnToTabs(): void {
    navigation.navigate('Tabs', undefined, { pop: true });
  }

  async function submitInspection(): Promise<void> {
    if (await editor.submitDraft()) returnToTabs();
  }

  return (
    <StackScreen
      title={t(`inspections.title.${draft.kind}`)}
      caption={t('inspections.progress', { doneCount, stepCount })}
      progress={doneCount / stepCount}
      toolbar={
        hasWriteFailed && (
          <Banner
            tone="danger"
            icon={IconAlertTriangle}
            title={t('inspections.notices.writeFailed.title')}
            message={t('inspections.notices.writeFailed.message')}
          />
        )
      }
      footer={
        <>
          {missingInput ? (
            <Caption
              aria-live="polite"
              align="center"
            >
              {missingInput}
            </Caption>
          ) : null}
          <Button
            label={t(`inspections.submit.${draft.kind}`)}
            disabled={!progress.review || isCapturing}
            loading={isSubmitting}
            onPress={submitInspection}
          />
        </>
      }
    >
      <View style={[styles.steps, isSubmitting && styles.locked]}>
        {children}
        <ChecklistSection editor={editor} />
        <VideoSection
          editor={editor}
          capture={capture}
        />
        <ReviewSection
          editor={editor}
          summary={summary}
        />
        {editor.isStarted && !isCapturing && (
          <DiscardDraftButton
            draft={draft}
            onDiscarded={returnToTabs}
          />
        )}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
});
