import type { ReactElement } from 'react';

import IconPencil from '@tabler/icons-react-native/IconPencil';

import { Banner } from '@/components/ui/Banner';
import type { InspectionDraft } from '@/domain/inspections/drafts';
import type { NextAction } from '@/domain/stops/getNextAction';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';
import { t } from '@/translation';

interface DraftBannersProps {
  nextAction: NextAction | null;
}

/** Offers Resume for each draft other than that of `nextAction`, also when its stop has left the route. */
export function DraftBanners({
  nextAction,
}: DraftBannersProps): ReactElement[] {
  const { drafts, getDraftTitle, resumeDraft } = useInspectionDrafts();

  function isNextAction(draft: InspectionDraft): boolean {
    return nextAction?.kind === 'stop'
      ? draft.stop_id === nextAction.stop.id
      : draft.kind === nextAction?.kind;
  }

  return drafts
    .filter((draft) => !isNextAction(draft))
    .map((draft) => (
      <Banner
        key={draft.id}
        tone="selected"
        icon={IconPencil}
        title={getDraftTitle(draft)}
        action={{
          label: t('route.draft.resume'),
          'aria-label': t('route.draft.resumeNamed', {
            title: getDraftTitle(draft),
          }),
          variant: 'onFill',
          onPress: () => resumeDraft(draft),
        }}
      />
    ));
}
