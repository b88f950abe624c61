import i18next from '../assets/translations';

/** The `t(key, values)` of a namespace, for code outside components. */
export const translatorFor = (namespace, keyPrefix) =>
  i18next.getFixedT(null, namespace, keyPrefix);
