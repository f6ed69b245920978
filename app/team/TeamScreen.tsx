import { type ReactElement, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconSteeringWheel from '@tabler/icons-react-native/IconSteeringWheel';

import { SetupGuide } from '@/components/setup/SetupGuide';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { MemberCard } from '@/components/team/MemberCard';
import { TimesheetsLinkCard } from '@/components/team/TimesheetsLinkCard';
import { type TeamRow, buildTeamRows } from '@/components/team/buildTeamRows';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemList } from '@/components/ui/ItemList';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SearchToolbar } from '@/components/ui/SearchToolbar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabScreen } from '@/components/ui/TabScreen';
import { findOpenShift } from '@/domain/shifts/shiftTimes';
import { useData } from '@/hooks/useData';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useScrollReset } from '@/hooks/useScrollReset';
import { t } from '@/translation';

export function TeamScreen(): ReactElement {
  const navigation = useNavigation();
  const users = Object.values(useData((state) => state.users));
  const shifts = useData((state) => state.shifts);
  const companyName = useData((state) => state.company.name);
  const isOwner = useIsOwner();
  const isConnected = useIsConnected();
  const loadState = useDataLoadState();
  const [searchText, setSearchText] = useState('');
  const listRef = useScrollReset<TeamRow>(searchText);

  const isLoaded = loadState.status === 'ready';
  const showsOverview = isLoaded && searchText.trim() === '';
  const hasDriver = users.some((user) => user.role === 'driver');
  const summary = t('team.summary', {
    count: users.filter((user) => user.active).length,
    clockedInCount: users.filter((user) => findOpenShift(shifts, user.id))
      .length,
  });

  return (
    <TabScreen
      title={t('team.title')}
      subtitle={isLoaded && hasDriver ? summary : companyName}
      layout="fill"
      toolbar={
        <SearchToolbar
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('team.searchPlaceholder')}
          addAction={
            isOwner
              ? {
                  label: t('common.add'),
                  'aria-label': t('team.addMember'),
                  onPress: () => navigation.navigate('MemberForm'),
                }
              : undefined
          }
        />
      }
    >
      <ItemList
        ref={listRef}
        data={isLoaded ? buildTeamRows(users, searchText) : []}
        keyExtractor={(row) => row.id}
        getItemType={(row) => ('memberCount' in row ? 'header' : 'member')}
        renderItem={({ item }) =>
          'memberCount' in item ? (
            <SectionHeader
              title={t(`team.sections.${item.id}`)}
              caption={String(item.memberCount)}
            />
          ) : (
            <MemberCard member={item} />
          )
        }
        ListHeaderComponent={
          showsOverview ? (
            <>
              {!isConnected && <StaleDataBanner />}
              {users.length > 1 ? <TimesheetsLinkCard /> : <SetupGuide />}
            </>
          ) : null
        }
        ListFooterComponent={
          showsOverview && users.length > 1 && !hasDriver ? (
            <EmptyState
              icon={IconSteeringWheel}
              title={t('team.noDrivers.title')}
              message={t(
                isOwner ? 'team.noDrivers.owner' : 'team.noDrivers.office'
              )}
            />
          ) : null
        }
        ListEmptyComponent={
          <LoadGuard {...loadState}>
            <NoResultsState
              query={searchText.trim()}
              onClear={() => setSearchText('')}
            />
          </LoadGuard>
        }
      />
    </TabScreen>
  );
}
