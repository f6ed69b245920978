import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

interface NextActionHeadingProps {
  caption: string;
  title: string;
  subtitle?: string;
  trailing: ReactNode;
}

export function NextActionHeading({
  caption,
  title,
  subtitle,
  trailing,
}: NextActionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          variant="captionStrong"
          color="accent"
        >
          {caption}
        </AppText>
        <AppText
          variant="cardTitle"
          color="onEmphasis"
          numberOfLines={3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="onEmphasisSecondary"
            numberOfLines={3}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
});
