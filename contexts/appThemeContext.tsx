import {
  type ReactElement,
  type ReactNode,
  createContext,
  useContext,
} from 'react';

import { useColorScheme } from 'react-native';

import { type Palette, type SchemeName, palettes } from '@/constants/theme';

interface Theme {
  scheme: SchemeName;
  colors: Palette;
}

interface AppThemeProviderProps {
  choice: SchemeName | 'system';
  children: ReactNode;
}

const ColorSchemeContext = createContext<SchemeName>('light');

export function AppThemeProvider({
  choice,
  children,
}: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <ColorSchemeContext value={choice === 'system' ? systemScheme : choice}>
      {children}
    </ColorSchemeContext>
  );
}

export function useAppTheme(): Theme {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}
