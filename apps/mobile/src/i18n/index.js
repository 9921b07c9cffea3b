import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import common from './en/common.json';
import list from './en/list.json';

const en = {
  common,
  list,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('lowercase', (value) => value.toLowerCase());
