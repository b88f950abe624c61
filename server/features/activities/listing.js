import {categoriesNamed, spanOfDates} from '#domain/activities/filter.js';
import {activityFilter} from '#domain/activities/schema.js';
import {earliestStartUnended} from '#domain/activities/timing.js';
import {oneOf} from '#domain/fields.js';
import {searchWords} from '#domain/search.js';
import {holdsWord} from '../../base/db/portable.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {
  reviewerView,
  selectActivities,
  selectActivitiesFor,
  selectSignedUp,
  therapistView,
} from './read.js';

export const listQuery = (views) =>
  activityFilter.safeExtend({
    ...pageQuery.shape,
    view: oneOf(views).default('upcoming'),
  });

const endingAfter = (instant) => (where) =>
  where('a.endsAt', '>', instant).and(
    'a.startsAt',
    '>=',
    earliestStartUnended(instant),
  );

const withFreeSeat = (now) => (where) =>
  where.and([
    where('a.cancelledAt', 'is', null),
    where('a.confirmed', '<', where.ref('a.capacity')),
    where(where.fn.coalesce('a.signUpClosesAt', 'a.startsAt'), '>', now),
  ]);

const mentioning = (word) => (where) =>
  where.or([
    holdsWord('a.searchText', word),
    holdsWord('host.foldedName', word),
    ...categoriesNamed(word).map(({field, value}) =>
      where(`a.${field}`, '=', value),
    ),
  ]);

function conditionsOf({query, account, now}) {
  const {view, q, field, hostId, online, seatsFree} = query;
  const {endsAfter, startsBefore} = spanOfDates(
    query,
    query.timeZone ?? account.timeZone,
  );
  return [
    view === 'past'
      ? (where) => where('a.endsAt', '<=', now)
      : endingAfter(now),
    field && ((where) => where('a.field', '=', field)),
    hostId && ((where) => where('a.hostId', '=', hostId)),
    online != null && ((where) => where('a.online', '=', online)),
    seatsFree && withFreeSeat(now),
    endsAfter && endingAfter(endsAfter),
    startsBefore && ((where) => where('a.startsAt', '<', startsBefore)),
    ...searchWords(q ?? '').map(mentioning),
  ].filter(Boolean);
}

async function listPage(ctx, activities, toView) {
  const {items, next} = await page(
    conditionsOf(ctx).reduce((rows, test) => rows.where(test), activities),
    ctx.query,
    {
      by: ['a.startsAt', 'a.id'],
      direction: ctx.query.view === 'past' ? 'desc' : 'asc',
    },
  );
  return {items: items.map(toView), next};
}

const selectCatalogue = (db, therapistId) =>
  selectActivitiesFor(db, therapistId).where((where) =>
    where('a.cancelledAt', 'is', null).or('mine.state', 'is not', null),
  );

export function listForTherapist(ctx) {
  const select =
    ctx.query.view === 'upcoming' ? selectCatalogue : selectSignedUp;
  return listPage(ctx, select(ctx.db, ctx.account.id), therapistView);
}

export const listForReviewer = (ctx) =>
  listPage(ctx, selectActivities(ctx.db), reviewerView);
