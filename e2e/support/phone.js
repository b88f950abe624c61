import assert from 'node:assert/strict';
import {fileURLToPath} from 'node:url';
import {PHOTO} from '../../server/testing/people.js';
import {accessibilityFaults} from './accessibility.js';

const SCREENSHOTS = fileURLToPath(new URL('../screenshots/', import.meta.url));
const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];

/** What a person does with the app. Text matches exactly, unless it is a RegExp. */
export function phoneOf(page) {
  // Screens under the top one stay in the page, hidden.
  const onTop = (locator) =>
    locator.and(page.locator(':visible:not([aria-hidden="true"] *)'));
  const text = (words) => onTop(page.getByText(words, {exact: true}));

  const phone = {
    page,
    taps: 0,
    text,

    control: (name) =>
      CONTROLS.map((role) => page.getByRole(role, {name, exact: true}))
        .reduce((all, locator) => all.or(locator))
        .last(),

    field: (label) => onTop(page.getByLabel(label, {exact: true})).last(),

    see: (words) => text(words).first().waitFor(),

    seeNo: (words) => text(words).first().waitFor({state: 'detached'}),

    /** Takes a control's name or a locator. */
    async tap(target) {
      phone.taps += 1;
      await (target.click ? target : phone.control(target)).click();
    },

    /** Also for dates (YYYY-MM-DD) and times (HH:mm). */
    fill: (label, value) => phone.field(label).fill(value),

    pickOption: (label, option) =>
      phone.field(label).selectOption({label: option}),

    /** Answers the open "Add a photo" sheet. */
    async pickPhoto(buffer = PHOTO) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        phone.tap('Choose from library'),
      ]);
      await chooser.setFiles({
        name: 'photo.png',
        mimeType: 'image/png',
        buffer,
      });
    },

    setOffline: (offline) => page.context().setOffline(offline),

    resize: (width, height = 844) => page.setViewportSize({width, height}),

    async signIn({email, password}) {
      await phone.fill('E-mail', email);
      await phone.fill('Password', password);
      await phone.tap('Sign in');
      await phone.control('Sign in').waitFor({state: 'detached'});
      phone.taps = 0;
    },

    /** Saves e2e/screenshots/<name>.png, and fails on any fault that axe finds. */
    async shot(name) {
      await page.mouse.move(0, 0);
      await page.screenshot({
        path: `${SCREENSHOTS}${name}.png`,
        animations: 'disabled',
      });
      const faults = await accessibilityFaults(page);
      assert(faults.length === 0, `axe on ${name}:\n${faults.join('\n')}`);
    },
  };
  return phone;
}
