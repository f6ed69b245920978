import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';

import { SetupGuide } from '@/components/setup/SetupGuide';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useBottomInset } from '@/components/ui/insets';
import { shadows, sizes, spacing } from '@/constants/theme';
import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';
import { t } from '@/translation';

import { AssignSheet } from './AssignSheet';
import { DispatchList } from './DispatchList';
import { DispatchTiles } from './DispatchTiles';
import { buildOverviewRows } from './buildDispatchRows';
import { useStopSelection } from './useStopSelection';

interface DispatchOverviewProps {
  day: DispatchDay;
}

export function DispatchOverview({ day }: DispatchOverviewProps): ReactElement {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const selection = useStopSelection(day.openStops);
  const [isAssigning, setIsAssigning] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);
  const selectedCount = selection.selectedStops.length;
  if (isAssigning && selectedCount === 0) setIsAssigning(false);

  const hasFloatingButton = isHeaderHidden && selectedCount > 0;
  const assignButtonProps = {
    label:
      selectedCount > 0
        ? t('dispatch.actions.assignCount', { count: selectedCount })
        : t('dispatch.actions.assign'),
    disabled: selectedCount === 0,
    onPress: () => setIsAssigning(true),
  };

  function renderOpenStopsHeader(): ReactElement {
    if (day.stops.length === 0) {
      return (
        <SetupGuide>
          <EmptyState
            title={t(
              day.isToday ? 'dispatch.empty.todayTitle' : 'dispatch.empty.title'
            )}
            message={t('dispatch.empty.message')}
            action={{
              label: t('dispatch.empty.action'),
              onPress: () => navigation.navigate('BookingForm'),
            }}
          />
        </SetupGuide>
      );
    }
    if (day.openStops.length === 0) {
      return (
        <Banner
          icon={IconCircleCheck}
          title={t('dispatch.allAssigned')}
        />
      );
    }
    return (
      <SectionHeader
        title={t('dispatch.openStops')}
        trailing={
          <Button
            size="compact"
            {...assignButtonProps}
          />
        }
      />
    );
  }

  return (
    <>
      <DispatchList
        rows={buildOverviewRows(day)}
        day={day}
        selection={selection}
        onScroll={({ nativeEvent }) =>
          setIsHeaderHidden(
            nativeEvent.contentOffset.y > headerHeight - sizes.touchTarget / 2
          )
        }
        ListHeaderComponent={
          <View
            style={styles.header}
            onLayout={({ nativeEvent }) =>
              setHeaderHeight(nativeEvent.layout.height)
            }
          >
            <DispatchTiles day={day} />
            {renderOpenStopsHeader()}
          </View>
        }
        ListFooterComponent={
          hasFloatingButton ? <View style={styles.buttonSpace} /> : null
        }
      />
      {hasFloatingButton && (
        <Button
          style={[styles.floatingButton, { bottom: bottomInset }]}
          {...assignButtonProps}
        />
      )}
      {isAssigning && (
        <AssignSheet
          stops={selection.selectedStops}
          onSaved={selection.clearSelection}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  buttonSpace: { height: sizes.button },
  floatingButton: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    boxShadow: shadows.floating,
  },
});
