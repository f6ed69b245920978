import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { t } from '@/translation';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { FooterLayout, type FooterLayoutProps } from './FooterLayout';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { useTopPadding } from './insets';

interface StackScreenProps extends FooterLayoutProps {
  title: string;
  /** Secondary text at the end of the header, such as "2 of 4". */
  caption?: string;
  trailing?: ReactNode;
  /** A fraction from 0 to 1, shown as a bar under the header. */
  progress?: number;
  /** Replaces the back button's default, `navigation.goBack`. */
  onBack?: () => void;
}

export function StackScreen({
  title,
  caption,
  trailing,
  progress,
  onBack,
  ...layoutProps
}: StackScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const paddingTop = useTopPadding();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop, backgroundColor: colors.background },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <IconButton
            icon={IconChevronLeft}
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
            style={styles.back}
          />
          <AppText
            role="heading"
            variant="section"
            color="textHeading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <Caption tabular>{caption}</Caption>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
        {progress !== undefined && (
          <ProgressBar
            progress={progress}
            label={caption ?? title}
          />
        )}
      </View>
      <FooterLayout {...layoutProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  titleRow: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  back: { marginHorizontal: -spacing.xxs },
  title: { flex: 1 },
  trailing: {
    maxWidth: '52%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
