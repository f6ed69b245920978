import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { reportStorageError } from '@/components/ui/reportStorageError';
import {
  THEME_CHOICES,
  type ThemeChoice,
  useThemeChoice,
} from '@/contexts/themeChoiceContext';

export function ThemeSelector(): ReactElement {
  const { t } = useTranslation();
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
