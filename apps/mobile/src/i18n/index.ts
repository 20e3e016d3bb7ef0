import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatNumber } from '@/format/numbers';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof es;
  }
}

export type Namespace = keyof typeof es;

export const NAMESPACES = Object.keys(es) as Namespace[];

/** Components call `useTranslation(namespace)`; other code calls `i18n.t('namespace:key')`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'es',
  resources: { es },
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  // Text is never parsed as markup, and users' values must not be interpolated a second time.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

// For `{{count, number}}`. The default, Intl's `es` locale, groups thousands only from 10.000.
i18n.services.formatter?.add('number', formatNumber);
