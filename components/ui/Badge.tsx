import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Tone, radii, spacing, tones } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({
  label,
  tone = 'muted',
  icon,
}: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const { text, fill } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && (
        <Icon
          source={icon}
          size={15}
          color={text}
        />
      )}
      <AppText
        variant="badge"
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
