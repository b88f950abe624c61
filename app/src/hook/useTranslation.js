import memoize from 'lodash/memoize';
import i18next from '../assets/translations';

const translatorFor = memoize(
  (namespace, keyPrefix) => {
    const translate = i18next.getFixedT(null, namespace, keyPrefix);
    // Only fixed words are remembered: values may be a patient's text.
    const fixedWords = memoize((key) => translate(key));
    return {
      t: (key, values) => (values ? translate(key, values) : fixedWords(key)),
    };
  },
  (namespace, keyPrefix) => `${namespace}:${keyPrefix}`,
);

/** The language is chosen at the start, so no component need listen for a change. */
export const useTranslation = (namespace, {keyPrefix} = {}) =>
  translatorFor(namespace, keyPrefix);
