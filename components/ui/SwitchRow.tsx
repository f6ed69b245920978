import type { ReactElement } from 'react';

import { StyleSheet, Switch, View } from 'react-native';

import { useAppTheme } from '@/contexts/appThemeContext';

import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  hint?: string;
  icon?: IconSource;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  value,
  onValueChange,
  hint,
  icon,
  disabled = false,
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();

  // The whole row is the control, so the native switch only displays the value.
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        title={label}
        subtitle={hint}
        icon={icon}
        trailing={
          <View
            aria-hidden
            style={styles.indicator}
          >
            <Switch
              value={value}
              disabled={disabled}
              trackColor={{ false: colors.inputBorder, true: colors.accent }}
              thumbColor={value ? colors.onAccent : colors.onEmphasis}
              ios_backgroundColor={colors.inputBorder}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
