import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Caption } from '@/components/ui/Caption';
import { ItemList } from '@/components/ui/ItemList';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { formatInstantTime } from '@/domain/time/formatTimes';
import { useNow } from '@/hooks/useNow';
import { useScrollReset } from '@/hooks/useScrollReset';
import { t } from '@/translation';

import { type TimeZoneOption, listTimeZoneOptions } from './timeZoneOptions';

interface TimeZoneSheetProps {
  value: string;
  onChange: (timeZone: string) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function TimeZoneSheet({
  value,
  onChange,
  onClose,
}: TimeZoneSheetProps): ReactElement {
  const now = useNow().toISOString();
  const [searchText, setSearchText] = useState('');
  const listRef = useScrollReset<TimeZoneOption>(searchText);

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('company.timeZone')}
      onClose={onClose}
      layout="fill"
      toolbar={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('company.timeZoneSearch')}
        />
      }
    >
      <ItemList
        ref={listRef}
        variant="options"
        data={listTimeZoneOptions(value, searchText)}
        keyExtractor={(option) => option.timeZone}
        renderItem={({ item: { timeZone, label, hint } }) => (
          <OptionRow
            role="radio"
            label={label}
            hint={hint}
            trailing={
              <Caption tabular>{formatInstantTime(now, timeZone)}</Caption>
            }
            checked={timeZone === value}
            onPress={() => selectTimeZone(timeZone)}
          />
        )}
        ListEmptyComponent={
          <NoResultsState
            query={searchText.trim()}
            onClear={() => setSearchText('')}
          />
        }
        ListFooterComponent={
          <Caption align="center">{t('company.otherTimeZone')}</Caption>
        }
      />
    </BottomSheet>
  );
}
