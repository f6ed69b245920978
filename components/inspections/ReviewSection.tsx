import { type ReactElement, type ReactNode, useState } from 'react';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconFlag from '@tabler/icons-react-native/IconFlag';

import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { isTruckCheck } from '@/domain/inspections/checklists';
import { hasProblemReport } from '@/domain/inspections/problemReports';
import { t } from '@/translation';

import { ProblemReportSheet } from './ProblemReportSheet';
import { StepSection } from './StepSection';
import { formatProblems } from './formatProblems';
import type { DraftEditor } from './useDraftEditor';

interface ReviewSectionProps {
  editor: DraftEditor;
  summary?: ReactNode;
}

export function ReviewSection({
  editor,
  summary,
}: ReviewSectionProps): ReactElement {
  const [isReporting, setIsReporting] = useState(false);
  const { draft } = editor;
  const note = draft.note.trim();

  return (
    <StepSection
      step="review"
      progress={editor.progress}
      title={t('inspections.steps.review')}
    >
      <Card>
        {summary}
        {hasProblemReport(draft) ? (
          <ListRow
            leading={
              <IconTile
                icon={IconAlertTriangle}
                tone="warning"
              />
            }
            title={formatProblems(draft) || t('inspections.review.noteTitle')}
            subtitle={note ? undefined : t('inspections.review.reportSubtitle')}
            onPress={() => setIsReporting(true)}
          >
            {note ? <Caption numberOfLines={3}>{note}</Caption> : null}
          </ListRow>
        ) : (
          <ListRow
            icon={IconFlag}
            title={t('inspections.review.report')}
            subtitle={t(
              `inspections.${isTruckCheck(draft.kind) ? 'truck' : 'review'}.reportHint`
            )}
            onPress={() => setIsReporting(true)}
          />
        )}
      </Card>
      {isReporting && (
        <ProblemReportSheet
          editor={editor}
          onClose={() => setIsReporting(false)}
        />
      )}
    </StepSection>
  );
}
