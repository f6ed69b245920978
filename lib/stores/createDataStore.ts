import { type StoreApi, createStore } from 'zustand/vanilla';

import type { DocumentMaps } from '@/domain/database/collections';
import { getCompanyDate } from '@/domain/time/companyTime';
import type { CalendarDate } from '@/domain/time/types';
import type { Profile } from '@/lib/session/profile';
import type { ServerSnapshot } from '@/lib/storage/createDocumentCache';
import type { OutboxState } from '@/lib/storage/openOutboxStorage';
import { applyOutbox } from '@/lib/sync/applyOutbox';

import type { TimeStore } from './createTimeStore';

/** What screens read: the synced server data with the outbox applied on top. */
export interface DataState extends DocumentMaps, Profile {
  /** The current date in the company's time zone. */
  today: CalendarDate;
  /** The date of the last complete sync, or null before the first. */
  syncedDate: CalendarDate | null;
}

interface DataSources {
  server: StoreApi<ServerSnapshot>;
  outbox: StoreApi<OutboxState>;
  time: TimeStore;
}

export function createDataStore(
  profile: Profile,
  { server, outbox, time }: DataSources
): StoreApi<DataState> {
  function computeState(): DataState {
    const { documents: serverDocuments, syncedDate } = server.getState();
    const company =
      serverDocuments.companies[profile.company.id] ?? profile.company;
    const documents = applyOutbox(
      serverDocuments,
      outbox.getState().entries,
      company
    );
    return {
      ...documents,
      company,
      user: documents.users[profile.user.id] ?? profile.user,
      today: getCompanyDate(time.getState().now, company.timezone),
      syncedDate,
    };
  }

  const store = createStore(computeState);
  server.subscribe(() => store.setState(computeState()));
  outbox.subscribe(() => store.setState(computeState()));
  time.subscribe(({ now }) => {
    const today = getCompanyDate(now, store.getState().company.timezone);
    if (today !== store.getState().today) store.setState({ today });
  });
  return store;
}
