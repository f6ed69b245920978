import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconPlus from '@tabler/icons-react-native/IconPlus';

import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { SearchField } from './SearchField';

interface SearchToolbarProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  addAction?: { label: string; 'aria-label': string; onPress: () => void };
}

/** A list's search field, beside the button that adds an item. */
export function SearchToolbar({
  addAction,
  ...fieldProps
}: SearchToolbarProps): ReactElement {
  // In a narrow window, a labeled button would clip the placeholder.
  const hasLabel = !useIsNarrowWindow();
  return (
    <View style={styles.row}>
      <SearchField
        {...fieldProps}
        style={styles.field}
      />
      {addAction && hasLabel && (
        <Button
          {...addAction}
          icon={IconPlus}
          size="compact"
        />
      )}
      {addAction && !hasLabel && (
        <IconButton
          icon={IconPlus}
          label={addAction['aria-label']}
          variant="primary"
          onPress={addAction.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  field: { flex: 1 },
});
