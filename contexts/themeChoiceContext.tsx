import {
  type ReactElement,
  type ReactNode,
  createContext,
  useContext,
  useEffect,
  useState,
} from 'react';

import { createVersionedStorage } from '@/lib/storage/createVersionedStorage';
import { logError } from '@/lib/utils/logError';

import { useAppRuntime } from './appContext';
import { AppThemeProvider } from './appThemeContext';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const THEME_CHOICE_KEY = 'theme';

interface ThemeChoiceState {
  choice: ThemeChoice;
  /** Applies `choice` at once, and rejects when it cannot be stored. */
  saveChoice: (choice: ThemeChoice) => Promise<void>;
}

interface ThemeChoiceProviderProps {
  children: ReactNode;
}

const ThemeChoiceContext = createContext<ThemeChoiceState | null>(null);

/** Provides the theme stored on this phone. Renders nothing until it is read. */
export function ThemeChoiceProvider({
  children,
}: ThemeChoiceProviderProps): ReactElement | null {
  const { keyValueStorage, setNativeColorScheme } = useAppRuntime().services;
  const [storage] = useState(() =>
    createVersionedStorage(keyValueStorage, 'app')
  );
  const [choice, setChoice] = useState<ThemeChoice | null>(null);

  useEffect(() => {
    void storage
      .readValue<ThemeChoice>(THEME_CHOICE_KEY)
      .catch(logError)
      .then((storedChoice) => setChoice(storedChoice ?? 'system'));
  }, [storage]);

  useEffect(() => {
    if (choice) setNativeColorScheme(choice);
  }, [choice, setNativeColorScheme]);

  function saveChoice(nextChoice: ThemeChoice): Promise<void> {
    setChoice(nextChoice);
    return storage.writeValue(THEME_CHOICE_KEY, nextChoice);
  }

  if (choice === null) return null;

  return (
    <ThemeChoiceContext value={{ choice, saveChoice }}>
      <AppThemeProvider choice={choice}>{children}</AppThemeProvider>
    </ThemeChoiceContext>
  );
}

export function useThemeChoice(): ThemeChoiceState {
  const state = useContext(ThemeChoiceContext);
  if (!state) throw new Error('useThemeChoice requires a ThemeChoiceProvider');
  return state;
}
