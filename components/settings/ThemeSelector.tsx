import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { reportStorageError } from '@/components/ui/reportStorageError';
import {
  THEME_CHOICES,
  type ThemeChoice,
  useThemeChoice,
} from '@/contexts/themeChoiceContext';
import { t } from '@/translation';

export function ThemeSelector(): ReactElement {
  const { choice, saveChoice } = useThemeChoice();

  function selectTheme(nextChoice: ThemeChoice): void {
    saveChoice(nextChoice).catch(reportStorageError);
  }

  return (
    <SegmentedControl
      aria-label={t('settings.appearance')}
      options={THEME_CHOICES.map((value) => ({
        value,
        label: t(`settings.themes.${value}`),
      }))}
      value={choice}
      onChange={selectTheme}
    />
  );
}
