import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import type { FlashListProps } from '@shopify/flash-list';

import { ItemList } from '@/components/ui/ItemList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';

import { DriverCard } from './DriverCard';
import { StopGroupHeader } from './StopGroupHeader';
import { StopLinkCard } from './StopLinkCard';
import { StopOptionRow } from './StopOptionRow';
import type { DispatchRow } from './buildDispatchRows';
import type { StopSelection } from './useStopSelection';

interface DispatchListProps extends Pick<
  FlashListProps<DispatchRow>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onScroll'
> {
  rows: readonly DispatchRow[];
  day: DispatchDay;
  selection: StopSelection;
}

export function DispatchList({
  rows,
  day,
  selection,
  ...listProps
}: DispatchListProps): ReactElement {
  function renderRow(row: DispatchRow): ReactElement {
    switch (row.kind) {
      case 'heading':
        return (
          <SectionHeader
            title={row.title}
            size={row.size}
          />
        );
      case 'group':
        return (
          <StopGroupHeader
            title={row.title}
            stops={row.stops}
            selection={selection}
          />
        );
      case 'option':
        return (
          <StopOptionRow
            stop={row.stop}
            detail={row.detail}
            day={day}
            selection={selection}
          />
        );
      case 'link':
        return (
          <StopLinkCard
            stop={row.stop}
            detail={row.detail}
            day={day}
          />
        );
      case 'driver':
        return (
          <DriverCard
            workload={row.workload}
            day={day}
          />
        );
    }
  }

  return (
    <ItemList
      variant="rows"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => (
        <View style={styles[item.kind]}>{renderRow(item)}</View>
      )}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  heading: { paddingVertical: spacing.md },
  // The touch target of "Select all" already provides the spacing.
  group: {},
  option: { paddingBottom: spacing.sm },
  link: { paddingBottom: spacing.sm },
  driver: { paddingBottom: spacing.md },
});
