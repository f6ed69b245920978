import type { ReactElement } from 'react';

import { View } from 'react-native';

import { useAppTheme } from '@/contexts/appThemeContext';

export function Divider(): ReactElement {
  const { colors } = useAppTheme();

  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
