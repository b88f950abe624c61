// A therapist's private calendar feed. A calendar cannot sign in, so the address is the key.
import {addMinutes} from '#domain/calendar.js';
import {newSecret} from '../../base/core/ids.js';
import {notFound} from '../../base/core/errors.js';
import {calendarFeed} from './calendar.js';
import {selectSignedUp} from './read.js';

const KEPT_MINUTES = 366 * 24 * 60;

const feedView = (feed) => ({
  path: feed ? `/api/calendar-feeds/${feed.secret}/activities.ics` : null,
});

const showFeed = async (ctx) =>
  feedView(await ctx.own('calendarFeeds').select('secret').executeTakeFirst());

/** The address opens joining links, so it ends with the account's tokens too. */
export async function endFeed({db}, {accountId}) {
  await db
    .deleteFrom('calendarFeeds')
    .where('therapistId', '=', accountId)
    .execute();
}

const revokeFeed = (ctx) => endFeed(ctx, {accountId: ctx.account.id});

async function makeFeed(ctx) {
  const feed = {therapistId: ctx.account.id, secret: newSecret()};
  await revokeFeed(ctx);
  await ctx.db.insertInto('calendarFeeds').values(feed).execute();
  return feedView(feed);
}

async function serveFeed(ctx) {
  const {therapistId} = await ctx.db
    .selectFrom('calendarFeeds')
    .select('therapistId')
    .where('secret', '=', ctx.params.secret)
    .executeTakeFirstOrThrow(() =>
      notFound('This calendar feed is turned off.'),
    );
  const activities = await selectSignedUp(ctx.db, therapistId)
    .where('a.endsAt', '>', addMinutes(ctx.now, -KEPT_MINUTES))
    .orderBy('a.startsAt')
    .execute();
  return calendarFeed(ctx, activities);
}

export const feedRoutes = [
  {
    method: 'GET',
    path: '/calendar-feed',
    summary: 'The calendar feed’s secret path, or null if it is off',
    role: 'therapist',
    handle: showFeed,
  },
  {
    method: 'POST',
    path: '/calendar-feed',
    summary: 'Make a secret address for the feed, and revoke the one before',
    role: 'therapist',
    handle: makeFeed,
  },
  {
    method: 'DELETE',
    path: '/calendar-feed',
    summary: 'Turn the calendar feed off',
    role: 'therapist',
    handle: revokeFeed,
  },
  {
    method: 'GET',
    path: '/calendar-feeds/:secret/activities.ics',
    summary: 'A therapist’s activities since a year ago, as iCalendar',
    role: 'guest',
    handle: serveFeed,
  },
];
