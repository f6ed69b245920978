import { Appearance } from 'react-native';

import type { SchemeName } from '@/constants/theme';

export function setNativeColorScheme(choice: SchemeName | 'system'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
