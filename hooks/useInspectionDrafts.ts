import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useSession } from '@/contexts/sessionContext';
import { isTruckCheck } from '@/domain/inspections/checklists';
import type { InspectionDraft } from '@/domain/inspections/drafts';
import { t } from '@/translation';

import { useData } from './useData';

export interface DraftList {
  drafts: InspectionDraft[];
  /** Returns "Cart 42 · Check In" or "Morning truck check". */
  getDraftTitle(draft: InspectionDraft): string;
  resumeDraft(draft: InspectionDraft): void;
  /** Also deletes the draft's video. Rejects on a storage error. */
  discardDraft(draft: InspectionDraft): Promise<void>;
}

/** Returns the inspections that the driver has started and not submitted. */
export function useInspectionDrafts(): DraftList {
  const navigation = useNavigation();
  const session = useSession();
  const drafts = useStore(session.drafts.store, (state) => state.drafts);
  const carts = useData((state) => state.carts);

  return {
    drafts,
    getDraftTitle(draft) {
      const kind = t(`inspections.kind.${draft.kind}`);
      const number = draft.cart_id && carts[draft.cart_id]?.number;
      return number ? t('inspections.cartDraftTitle', { number, kind }) : kind;
    },
    resumeDraft({ kind, stop_id }) {
      if (isTruckCheck(kind)) {
        navigation.navigate('TruckCheck', { kind });
      } else if (stop_id) {
        navigation.navigate('CartInspection', { stopId: stop_id });
      }
    },
    discardDraft: (draft) => session.drafts.discardDraft(draft.id),
  };
}
