import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface DetailRowProps {
  icon: IconSource;
  label: string;
  value: string;
  error?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function DetailRow({
  icon,
  label,
  value,
  error,
  trailing,
  onPress,
}: DetailRowProps): ReactElement {
  const content = (
    <>
      <Icon
        source={icon}
        color="textSecondary"
      />
      <View style={styles.text}>
        <Caption>{label}</Caption>
        <AppText
          variant="bodyMedium"
          selectable={!onPress}
        >
          {value}
        </AppText>
        <FieldMessage error={error} />
      </View>
      {trailing}
      {onPress && !trailing && (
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
      onPress={() => onPress()}
      style={[styles.row, styles.pressable]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressable: { minHeight: sizes.touchTarget },
  text: { flex: 1 },
});
