import memoize from 'lodash/memoize';
import i18next from '../assets/translations';

// No text of ours holds another's key, and looking for one is a fifth of the work.
const UNNESTED = {nest: false};

/** The `t(key, values)` of a namespace, for code outside components. */
export function translatorFor(namespace, keyPrefix) {
  const translate = i18next.getFixedT(null, namespace, keyPrefix);
  const plainWords = memoize(
    (key) => translate(key, UNNESTED),
    (key) => `${i18next.language} ${key}`,
  );
  return (key, values) =>
    values ? translate(key, {...values, ...UNNESTED}) : plainWords(key);
}
