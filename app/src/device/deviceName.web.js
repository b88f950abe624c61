import i18next from 'i18next';
import UAParser from 'ua-parser-js';

export function deviceName() {
  const {browser, os} = UAParser(navigator.userAgent);
  if (!browser.name || !os.name) return null;
  return i18next.t('account:devices.browser', {
    browser: browser.name,
    system: os.name,
  });
}
