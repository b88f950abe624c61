import {readFileSync} from 'node:fs';
import {Eta} from 'eta';
import memoize from 'lodash/memoize.js';

const eta = new Eta({autoEscape: true, autoTrim: false});
const read = (url) => readFileSync(url, 'utf8');
const template = memoize((url) => eta.compile(read(url)), String);
const styles = read(new URL('print.css', import.meta.url));
const LAYOUT = new URL('layout.eta', import.meta.url);
const REFUSAL = new URL('refusal.eta', import.meta.url);

/** Markup for a page to hold. */
export const renderPart = (templateUrl, data) =>
  eta.render(template(templateUrl), data);

/** Answers with a page for printing. `data.title` names it; `<%= %>` escapes. */
export function renderPage({reply}, templateUrl, data) {
  const content = renderPart(templateUrl, data);
  reply.type('text/html; charset=utf-8');
  return eta.render(template(LAYOUT), {title: data.title, styles, content});
}

/** What a person sees who opens a link that no longer works. */
export const renderRefusal = (reply, {message}) =>
  renderPage({reply}, REFUSAL, {title: 'This page cannot be shown', message});
