import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { groupRefusedEntries } from '@/lib/sync/groupUnsentEntries';

import { RefusedRecordCard } from './RefusedRecordCard';

/** Lists the records that the server refused. Renders nothing when there are none. */
export function RefusedRecordList(): ReactElement | null {
  const groups = groupRefusedEntries(useOutboxEntries());
  if (groups.length === 0) return null;

  return (
    <View style={styles.list}>
      {groups.map((group) => (
        <RefusedRecordCard
          key={group.firstEntry.sequence}
          group={group}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
