import { type ReactElement, type ReactNode, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import IconSearch from '@tabler/icons-react-native/IconSearch';

import { PartialDataBanner } from '@/components/shell/PartialDataBanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ItemList } from '@/components/ui/ItemList';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { ConflictSubject } from '@/domain/bookings/cartConflicts';
import { createCartMatcher } from '@/domain/search/createCartMatcher';
import { useCartOptions } from '@/hooks/useCartOptions';
import { t } from '@/translation';

import { CartOptionRow } from './CartOptionRow';
import { NoCartsState } from './NoCartsState';

interface CartPickerProps {
  subject: ConflictSubject;
  role: 'checkbox' | 'radio';
  selectedIds: readonly string[];
  /** Carts that cannot be deselected. */
  lockedIds?: readonly string[];
  excludedIds?: readonly string[];
  onToggle: (cartId: string) => void;
  /** Scrolls with the list, above the carts. */
  header?: ReactNode;
}

/** A list of the fleet with each cart's availability on the dates of `subject`. */
export function CartPicker({
  subject,
  role,
  selectedIds,
  lockedIds = [],
  excludedIds = [],
  onToggle,
  header,
}: CartPickerProps): ReactElement {
  const { options: allOptions, ...loadState } = useCartOptions(subject);
  const [seatCount, setSeatCount] = useState<number | null>(null);
  const [searchText, setSearchText] = useState<string | null>(null);
  // Listed first. It lags `selectedIds`, so a row does not move when pressed.
  const [pinnedIds, setPinnedIds] = useState(selectedIds);

  const options = [
    ...allOptions.filter(({ cart }) => pinnedIds.includes(cart.id)),
    ...allOptions.filter(
      ({ cart }) =>
        !cart.retired &&
        !pinnedIds.includes(cart.id) &&
        !excludedIds.includes(cart.id)
    ),
  ];
  const matchesSearch = createCartMatcher(searchText ?? '');
  const visibleOptions = options.filter(({ cart }) =>
    searchText === null
      ? seatCount === null || cart.seats === seatCount
      : matchesSearch(cart)
  );
  const seatCounts = [...new Set(options.map(({ cart }) => cart.seats))].sort(
    (left, right) => left - right
  );
  const freeCount = options.filter(
    ({ availability }) => availability.kind === 'free'
  ).length;

  function closeSearch(): void {
    setSearchText(null);
    setPinnedIds(selectedIds);
  }

  const filters = options.length > 0 && (
    <>
      <View>
        <SectionHeader
          title={t('bookings.fields.cart_ids')}
          caption={
            loadState.status === 'loading'
              ? t('bookings.picker.checking')
              : t('bookings.picker.freeCount', { count: freeCount })
          }
          trailing={
            <IconButton
              icon={IconSearch}
              label={t('bookings.picker.search')}
              variant="plain"
              onPress={() => setSearchText('')}
              style={styles.searchButton}
            />
          }
        />
        {seatCounts.length > 1 && (
          <SegmentedControl
            aria-label={t('bookings.picker.seatFilter')}
            options={[
              { value: null, label: t('common.all') },
              ...seatCounts.map((count) => ({
                value: count,
                label: t('common.seats', { count }),
              })),
            ]}
            value={seatCount}
            onChange={setSeatCount}
          />
        )}
      </View>
      <PartialDataBanner
        loadState={loadState}
        message={t('bookings.partial.carts')}
      />
    </>
  );

  return (
    <ItemList
      variant="options"
      data={visibleOptions}
      keyExtractor={({ cart }) => cart.id}
      renderItem={({ item }) => {
        const checked = selectedIds.includes(item.cart.id);
        return (
          <CartOptionRow
            option={item}
            role={role}
            checked={checked}
            isLocked={checked && lockedIds.includes(item.cart.id)}
            onPress={() => onToggle(item.cart.id)}
          />
        );
      }}
      ListHeaderComponent={
        searchText === null ? (
          <>
            {header}
            {filters}
          </>
        ) : (
          // The search replaces the header, so its results stay above the keyboard.
          <View style={styles.searchRow}>
            <SearchField
              autoFocus
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('bookings.picker.searchPlaceholder')}
              aria-label={t('bookings.picker.search')}
              style={styles.searchField}
            />
            <Button
              label={t('common.done')}
              variant="secondary"
              size="compact"
              onPress={closeSearch}
            />
          </View>
        )
      }
      ListEmptyComponent={
        searchText ? (
          <NoResultsState
            query={searchText}
            onClear={() => setSearchText('')}
          />
        ) : (
          <NoCartsState />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  searchButton: { marginLeft: -spacing.md, marginRight: -spacing.md },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
});
