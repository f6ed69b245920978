import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconCheck from '@tabler/icons-react-native/IconCheck';

import { radii } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface SelectionMarkProps {
  checked: boolean;
  /** Shown inside the ring while unchecked, for a numbered step. */
  stepNumber?: number;
}

export function SelectionMark({
  checked,
  stepNumber,
}: SelectionMarkProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        checked
          ? { backgroundColor: colors.link, borderColor: colors.link }
          : { borderColor: colors.inputBorder },
      ]}
    >
      {checked && (
        <Icon
          source={IconCheck}
          size={16}
          strokeWidth={2.5}
          color="onLink"
        />
      )}
      {!checked && stepNumber !== undefined && (
        <AppText
          variant="badge"
          color="textSecondary"
          allowFontScaling={false}
        >
          {stepNumber}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
