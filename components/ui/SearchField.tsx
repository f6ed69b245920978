import type { ReactElement } from 'react';

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';

import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { t } from '@/translation';

import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  autoFocus,
  'aria-label': accessibleName,
  style,
}: SearchFieldProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      style={[
        styles.field,
        value === '' && styles.empty,
        { backgroundColor: colors.surface },
        style,
      ]}
    >
      <Icon
        source={IconSearch}
        size={20}
        color="textSecondary"
      />
      <BareInput
        role="searchbox"
        aria-label={accessibleName ?? t('common.search')}
        variant="callout"
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon={IconX}
          label={t('common.clearText')}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { paddingRight: spacing.md },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.full,
  },
});
