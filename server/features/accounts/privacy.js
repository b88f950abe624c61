// The operator's privacy notice, or a default that holds for every way of setting the server up.
import {readFileSync} from 'node:fs';
import {renderPage} from '../../base/print/index.js';

const PAGE = new URL('privacy.eta', import.meta.url);
const DEFAULT_NOTICE = readFileSync(
  new URL('privacy-notice.txt', import.meta.url),
  'utf8',
);

/** A blank line ends a paragraph, and a line that starts with `#` is a heading. */
const blocksOf = (text) =>
  text
    .replace(/^#.*$/gm, '\n$&\n')
    .split(/\n\s*\n/)
    .map((block) => block.trim())
    .filter(Boolean)
    .map((block) => ({
      isHeading: block.startsWith('#'),
      text: block.replace(/^#+\s*/, ''),
    }));

const noticeOf = ({privacyNotice}) => blocksOf(privacyNotice ?? DEFAULT_NOTICE);

export const privacyRoutes = [
  {
    path: '/privacy-notice',
    summary: 'The privacy notice, as headings and paragraphs',
    handle: ({settings}) => ({blocks: noticeOf(settings)}),
  },
  {
    path: '/privacy',
    summary: 'The privacy notice, as a page',
    handle: (ctx) =>
      renderPage(ctx, PAGE, {
        title: 'Privacy notice',
        blocks: noticeOf(ctx.settings),
      }),
  },
].map((route) => ({method: 'GET', role: 'guest', ...route}));
