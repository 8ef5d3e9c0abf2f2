import { createInstance } from 'i18next';
import { MESSAGES } from './catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof MESSAGES };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: MESSAGES } },
  initAsync: false,
  // Messages render as React text, never as HTML.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
