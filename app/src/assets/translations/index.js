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
  // Every test that draws a screen fails on a logged error.
  saveMissing: true,
  missingKeyHandler(_languages, namespace, key, _words, _update, options) {
    if (options.defaultValue !== undefined) return;
    console.error(`No translation for ${namespace}:${key}`);
  },
  // React escapes what it draws, and users' text is never read as a template.
  interpolation: {escapeValue: false, skipOnVariables: true},
});

export default i18next;
