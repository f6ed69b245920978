import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line under a field: `error` if there is one, otherwise `hint`. */
export function FieldMessage({
  error,
  hint,
}: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (!error && !hint) return null;

  return (
    <View style={styles.row}>
      {error ? (
        <Icon
          source={IconAlertCircle}
          size={18}
          color="danger"
        />
      ) : null}
      <AppText
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'danger' : 'textSecondary'}
        style={styles.text}
      >
        {error || hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  text: { flex: 1 },
});
