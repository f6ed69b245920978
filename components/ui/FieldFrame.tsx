import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';

interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, underline and message that text and picker fields share. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useAppTheme();
  const validColor = isFocused ? colors.link : colors.inputBorder;

  return (
    <>
      <AppText
        variant="captionMedium"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={styles.row}>
        {children}
        <View
          style={[
            styles.underline,
            {
              height: isFocused || error ? 2 : 1,
              backgroundColor: error ? colors.danger : validColor,
            },
          ]}
        />
      </View>
      <FieldMessage
        error={error}
        hint={hint}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The label overlaps the top of the 48-point input, which keeps the field compact.
  label: { marginBottom: -spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
