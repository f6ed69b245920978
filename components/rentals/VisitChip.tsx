import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import type { RentalVisit } from '@/domain/rentals/rentalVisits';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { t } from '@/translation';

import { VisitTag } from './VisitTag';

interface VisitChipProps {
  visit: RentalVisit;
}

export function VisitChip({
  visit: { booking, date, type },
}: VisitChipProps): ReactElement {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={t('rentals.week.visit', {
        tag: t(`rentals.tag.${type}`),
        town: booking.town,
        guest: booking.guest_name,
        date: formatCalendarDate(date, 'long'),
      })}
      onPress={() =>
        navigation.navigate('RentalDetail', { bookingId: booking.id })
      }
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          hasLargeText && styles.column,
          { backgroundColor: colors.surface },
        ]}
      >
        <VisitTag type={type} />
        <AppText
          variant="captionMedium"
          numberOfLines={2}
          style={styles.town}
        >
          {booking.town}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xxs },
  chip: {
    minHeight: sizes.touchTarget - spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs + spacing.xxs,
    paddingRight: spacing.sm + spacing.xxs,
    borderRadius: radii.row,
  },
  column: { flexDirection: 'column', alignItems: 'flex-start' },
  town: { flexShrink: 1 },
});
