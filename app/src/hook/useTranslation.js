import {translatorFor} from '../utils/translator';

/** The language is chosen at the start, so no component need listen for a change. */
export const useTranslation = (namespace, {keyPrefix} = {}) => ({
  t: translatorFor(namespace, keyPrefix),
});
