import {
  type ReactElement,
  type ReactNode,
  createContext,
  useContext,
} from 'react';

import { useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, palettes } from '@/constants/theme';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

interface ThemeProviderProps {
  choice: ColorScheme | 'system';
  children: ReactNode;
}

const ColorSchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({
  choice,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <ColorSchemeContext value={choice === 'system' ? systemScheme : choice}>
      {children}
    </ColorSchemeContext>
  );
}

export function useTheme(): Theme {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}
