import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en},
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  react: {useSuspense: false},
  // React escapes what it draws, and users' text is never read as a template.
  interpolation: {escapeValue: false, skipOnVariables: true},
});

export default i18next;
