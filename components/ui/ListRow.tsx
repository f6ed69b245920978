import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';

import { sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon, type IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  valueCaption?: string;
  icon?: IconSource;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasDivider?: boolean;
  'aria-label'?: string;
  /** Rendered under the subtitle, such as a `BadgeRow`. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  valueCaption,
  icon,
  leading,
  trailing,
  onPress,
  hasDivider = false,
  'aria-label': accessibleName,
  children,
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const rowStyle = [
    styles.row,
    hasLargeText && styles.wrappingRow,
    hasDivider && [styles.divided, { borderColor: colors.border }],
  ];

  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} />}
      <View style={[styles.text, hasLargeText && styles.wideText]}>
        <AppText
          variant="bodyStrong"
          numberOfLines={2}
        >
          {title}
        </AppText>
        <Caption>{subtitle}</Caption>
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
      {value ? (
        <View style={{ maxWidth: hasLargeText ? '100%' : '45%' }}>
          <AppText
            variant="bodyStrong"
            align="right"
            tabular
          >
            {value}
          </AppText>
          <Caption
            align="right"
            tabular
          >
            {valueCaption}
          </Caption>
        </View>
      ) : null}
      {trailing}
      {onPress && !trailing && !value && (
        <Icon
          source={IconChevronRight}
          size={20}
          color="textPrimary"
        />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  wrappingRow: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
  },
  divided: { paddingVertical: spacing.md, borderBottomWidth: 1 },
  text: { flex: 1 },
  wideText: { minWidth: '60%' },
  extra: { paddingTop: spacing.xs },
});
