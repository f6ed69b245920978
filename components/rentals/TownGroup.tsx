import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';

import { formatCartList } from '@/components/bookings/formatBooking';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import type { TownItems } from '@/domain/bookings/groupByTown';
import {
  type RentalVisit,
  countVisits,
  listVisitCartIds,
} from '@/domain/rentals/rentalVisits';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { formatWindow } from '@/domain/time/formatTimes';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { VisitTag } from './VisitTag';

/** The rows are not virtualized, so this bounds the cost of one expansion. */
const PAGE_SIZE = 40;

interface TownGroupProps {
  group: TownItems<RentalVisit>;
  date: CalendarDate;
}

/** A town's In and Out counts on a busy day. It expands to the rentals. */
export function TownGroup({
  group: { town, items: visits },
  date,
}: TownGroupProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const carts = useData((state) => state.carts);
  const [rowLimit, setRowLimit] = useState(0);
  const isExpanded = rowLimit > 0;
  const counts = countVisits(visits);

  return (
    <View style={[styles.group, { backgroundColor: colors.surface }]}>
      <Touchable
        aria-label={t('rentals.week.town', {
          ...counts,
          town,
          date: formatCalendarDate(date, 'long'),
        })}
        aria-expanded={isExpanded}
        onPress={() => setRowLimit(isExpanded ? 0 : PAGE_SIZE)}
        style={styles.header}
      >
        <AppText
          variant="captionMedium"
          numberOfLines={2}
          style={styles.town}
        >
          {town}
        </AppText>
        <View style={styles.counts}>
          {counts.dropoff > 0 && (
            <VisitTag
              type="dropoff"
              count={counts.dropoff}
            />
          )}
          {counts.pickup > 0 && (
            <VisitTag
              type="pickup"
              count={counts.pickup}
            />
          )}
          <Icon
            source={isExpanded ? IconChevronUp : IconChevronDown}
            size={18}
            color="textSecondary"
          />
        </View>
      </Touchable>
      {visits.slice(0, rowLimit).map((visit) => (
        <View
          key={visit.key}
          style={[styles.visit, { borderColor: colors.border }]}
        >
          <ListRow
            title={visit.booking.guest_name}
            subtitle={[
              formatCartList(listVisitCartIds(visit), carts),
              formatWindow(visit.window_start, visit.window_end, 'compact'),
            ].join(' · ')}
            trailing={<VisitTag type={visit.type} />}
            onPress={() =>
              navigation.navigate('RentalDetail', {
                bookingId: visit.booking.id,
              })
            }
          />
        </View>
      ))}
      {isExpanded && visits.length > rowLimit && (
        <Button
          label={t('rentals.week.showMore')}
          variant="link"
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    width: '100%',
    marginVertical: spacing.xxs,
    borderRadius: radii.row,
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  town: { flexGrow: 1, flexShrink: 1 },
  counts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  visit: {
    marginHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
  },
});
