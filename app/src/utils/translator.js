import memoize from 'lodash/memoize';
import i18next from '../assets/translations';

/** The `t(key, values)` of a namespace. The same one is given each time. */
export const translatorFor = memoize(
  (namespace, keyPrefix) => {
    const translate = i18next.getFixedT(null, namespace, keyPrefix);
    // Only fixed words are remembered: values may be a patient's text.
    const fixedWords = memoize((key) => translate(key));
    return (key, values) => (values ? translate(key, values) : fixedWords(key));
  },
  (namespace, keyPrefix) => `${namespace}:${keyPrefix}`,
);
