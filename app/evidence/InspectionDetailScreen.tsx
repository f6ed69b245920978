import type { ReactElement } from 'react';

import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import type { StackScreenProps } from '@/app/navigation/routes';
import { InspectionReport } from '@/components/evidence/InspectionReport';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import { isTruckCheck } from '@/domain/inspections/checklists';
import { useMergedDocument } from '@/hooks/useMergedDocument';
import { t } from '@/translation';

export function InspectionDetailScreen({
  route,
}: StackScreenProps<'InspectionDetail'>): ReactElement {
  const { document: inspection, ...loadState } = useMergedDocument(
    'inspections',
    route.params.inspectionId
  );

  return (
    <StackScreen
      title={
        inspection
          ? t(
              `inspections.${isTruckCheck(inspection.kind) ? 'kind' : 'title'}.${inspection.kind}`
            )
          : t('evidence.detail.title')
      }
    >
      {inspection ? (
        <InspectionReport inspection={inspection} />
      ) : (
        <LoadGuard {...loadState}>
          <NotFoundState
            icon={IconVideoOff}
            title={t('evidence.detail.missingTitle')}
            message={t('evidence.detail.missingMessage')}
          />
        </LoadGuard>
      )}
    </StackScreen>
  );
}
