import type { ReactElement } from 'react';

import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconLock from '@tabler/icons-react-native/IconLock';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  value: string | null | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconSource;
  error?: string;
  hint?: string;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function PickerField({
  label,
  value,
  onPress,
  placeholder = '',
  icon = IconChevronDown,
  error,
  hint,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: PickerFieldProps): ReactElement {
  const displayText = value || placeholder;

  return (
    <Touchable
      aria-label={`${accessibleName}, ${displayText}`}
      accessibilityHint={error ?? hint}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
    >
      <FieldFrame
        label={label}
        error={error}
        hint={hint}
      >
        <AppText
          variant="input"
          color={value && !disabled ? 'textPrimary' : 'textPlaceholder'}
          style={styles.value}
        >
          {displayText}
        </AppText>
        <Icon
          source={disabled ? IconLock : icon}
          size={20}
          color={disabled ? 'textPlaceholder' : 'textPrimary'}
        />
      </FieldFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
