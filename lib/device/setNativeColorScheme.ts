import { Appearance } from 'react-native';

import type { ColorScheme } from '@/constants/theme';

export function setNativeColorScheme(choice: ColorScheme | 'system'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
