import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface RoundActionProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function RoundAction({
  icon,
  label,
  onPress,
  disabled = false,
}: RoundActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.action, disabled && styles.disabled]}
    >
      <IconTile
        icon={icon}
        size={68}
      />
      <AppText
        variant="bodyMedium"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A phone breaks a word that is wider than its parent, so a long label widens it.
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '24%',
    alignItems: 'center',
    gap: spacing.xs,
  },
  disabled: { opacity: 0.4 },
});
