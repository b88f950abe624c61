import isEqual from 'lodash/isEqual.js';
import {
  targetIn,
  totalsOf,
  wholeYear,
  yearOf,
} from '#domain/learning/record.js';
import {renderPage} from '../../base/print/index.js';
import {createLink} from '../../base/tokens/links.js';
import {findAccount} from '../accounts/store.js';
import {csvOf} from '../activities/spreadsheet.js';
import {loadTargets} from './read.js';
import {SOURCE_WORDS, TYPE_WORDS, dateWords, hourWords} from './words.js';

const TEMPLATE = new URL('record.eta', import.meta.url);
const MOST_PRINTED_PHOTOS = 100;

const rowOf = (item) => ({
  ...item,
  date: dateWords(item.date),
  details: [
    item.source === 'own' && TYPE_WORDS[item.type],
    item.provider,
    item.accreditationNo && `Accreditation number ${item.accreditationNo}`,
  ]
    .filter(Boolean)
    .join(' · '),
});

const sectionsOf = (items) =>
  Object.entries(SOURCE_WORDS)
    .map(([source, heading]) => {
      const own = items.filter((item) => item.source === source);
      const hours = hourWords(totalsOf(own).hours);
      return {heading, hours, items: own.map(rowOf)};
    })
    .filter((section) => section.items.length > 0);

// The browser that shows the page has no token, so each photo gets a link of its own.
async function evidenceOf(ctx, items) {
  const all = items.flatMap(({date, title, photos}) =>
    photos.map(({url}) => ({date: dateWords(date), title, url})),
  );
  const photos = [];
  for (const photo of all.slice(0, MOST_PRINTED_PHOTOS)) {
    const {url} = await createLink({...ctx, body: {path: photo.url}});
    photos.push({...photo, src: url});
  }
  return {photos, photosLeftOut: all.length - photos.length};
}

/** `items` are oldest first. */
export async function recordPage(ctx, items, period) {
  const {name, title, licenceNo} = await findAccount(
    ctx.db,
    'id',
    ctx.account.id,
  );
  const year = yearOf(period.from);
  const target =
    isEqual(period, wholeYear(year)) && targetIn(year, await loadTargets(ctx));
  return renderPage(ctx, TEMPLATE, {
    title: 'Learning record',
    name,
    profession: title,
    licenceNo,
    period: `${dateWords(period.from)} to ${dateWords(period.to)}`,
    hours: hourWords(totalsOf(items).hours),
    target: target && hourWords(target),
    sections: sectionsOf(items),
    ...(await evidenceOf(ctx, ctx.query.photos ? items : [])),
  });
}

const CSV_COLUMNS = {
  date: 'Date',
  title: 'Title',
  provider: 'Provider',
  type: 'Type',
  source: 'Source',
  hours: 'Hours',
  minutes: 'Minutes',
  accreditationNo: 'Accreditation number',
  photos: 'Photos',
};

export const recordCsv = (items, {reflections}) =>
  csvOf(
    items.map((item) => ({
      ...item,
      type: TYPE_WORDS[item.type],
      source: SOURCE_WORDS[item.source],
      photos: item.photos.length,
    })),
    {...CSV_COLUMNS, ...(reflections && {reflection: 'Reflection'})},
  );
