import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const translator = createInstance();

void translator.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});

/** The language is fixed at launch, so components need no subscription. */
export const { t } = translator;
