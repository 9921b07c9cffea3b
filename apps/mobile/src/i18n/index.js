import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import acting from './en/acting.json';
import audit from './en/audit.json';
import common from './en/common.json';
import detail from './en/detail.json';
import link from './en/link.json';
import list from './en/list.json';
import mode from './en/mode.json';
import notifications from './en/notifications.json';
import onCall from './en/onCall.json';
import settings from './en/settings.json';
import personal from './en/personal.json';
import signIn from './en/signIn.json';

const en = {
  acting,
  audit,
  common,
  detail,
  link,
  list,
  mode,
  notifications,
  onCall,
  personal,
  settings,
  signIn,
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
