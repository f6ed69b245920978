import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Caption } from './Caption';

interface SectionHeaderProps {
  title: string;
  size?: 'regular' | 'small';
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  size = 'regular',
  caption,
  leading,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <AppText
        role="heading"
        variant={size === 'small' ? 'captionStrong' : 'section'}
        color={size === 'small' ? 'textSecondary' : 'textHeading'}
        style={styles.title}
      >
        {title}
      </AppText>
      <Caption
        align="right"
        style={styles.caption}
      >
        {caption}
      </Caption>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  caption: { maxWidth: '55%' },
});
