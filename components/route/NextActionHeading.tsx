import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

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
  const isNarrow = useIsNarrowWindow();
  const captionText = (
    <AppText
      variant="captionStrong"
      color="accent"
    >
      {caption}
    </AppText>
  );

  return (
    <View style={styles.heading}>
      {isNarrow && captionText}
      <View style={styles.row}>
        <View style={styles.text}>
          {!isNarrow && captionText}
          <AppText
            variant="cardTitle"
            color="onEmphasis"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="onEmphasisSecondary"
              numberOfLines={2}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
});
