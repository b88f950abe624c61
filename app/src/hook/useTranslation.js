import memoize from 'lodash/memoize';
import {createContext, useContext} from 'react';
import {useTranslation as useI18next} from 'react-i18next';
import i18next from '../assets/translations';
import {translatorFor} from '../utils/translator';

const Language = createContext(i18next.language);

/** The library's hook copies its whole instance at each mount, so the app calls it once and not in every row. */
export function TranslationProvider({children}) {
  const {i18n} = useI18next();
  return (
    <Language.Provider value={i18n.language}>{children}</Language.Provider>
  );
}

const translationFor = memoize(
  (_language, namespace, keyPrefix) => ({
    t: translatorFor(namespace, keyPrefix),
  }),
  (...scope) => scope.join(),
);

export const useTranslation = (namespace, options) =>
  translationFor(useContext(Language), namespace, options?.keyPrefix);
