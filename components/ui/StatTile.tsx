import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { type Tone, spacing, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  value: string | number;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

export function StatTile({
  value,
  label,
  tone = 'neutral',
  onPress,
}: StatTileProps): ReactElement {
  return (
    <Card
      variant="filled"
      tone={tone}
      accessible
      aria-label={`${value} ${label}`}
      onPress={onPress}
      style={styles.tile}
    >
      <AppText
        variant="title"
        color={tones[tone].text}
        tabular
      >
        {value}
      </AppText>
      <AppText
        variant="footnote"
        color={tones[tone].text}
      >
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 64,
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
});
