import {
  seenActivities,
  seenReminder,
  signUpSchema,
} from '#domain/activities/schema.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {calendarFile} from './calendar.js';
import {listForTherapist, listQuery} from './listing.js';
import {dropNews} from './news.js';
import {dropNotices, having, noticeView} from './notices.js';
import {oneActivity, readForTherapist, selectActivitiesFor} from './read.js';
import {changeOwnSignUp, signUp, withdraw} from './seating.js';

const thenRead = (change) => async (ctx) => {
  await change(ctx, ctx.params.id);
  return readForTherapist(ctx, ctx.params.id);
};

async function downloadCalendar(ctx) {
  const activities = selectActivitiesFor(ctx.db, ctx.account.id);
  return calendarFile(ctx, await oneActivity(activities, ctx.params.id));
}

async function listNotices(ctx) {
  const {items, next} = await page(
    ctx
      .own('activityNotices')
      .innerJoin('activities', 'activities.id', 'activityId')
      .selectAll('activityNotices')
      .where('endsAt', '>', ctx.now),
    ctx.query,
    {
      by: ['activityNotices.createdAt', 'activityNotices.id'],
      direction: 'desc',
    },
  );
  return {items: items.map(noticeView), next};
}

// One that has gone already, on another phone or under a later notice, is no error.
async function markSeen(ctx) {
  await dropNotices(
    ctx,
    having({id: ctx.params.noticeId, therapistId: ctx.account.id}),
  );
}

const markNewsSeen = (ctx) =>
  dropNews(ctx, (where) =>
    where('therapistId', '=', ctx.account.id).and(
      'activityId',
      'in',
      ctx.body.activityIds,
    ),
  );

// Writes take the activity's lock before any therapist's, so none starts with its own.
export const therapistRoutes = [
  {
    method: 'GET',
    path: '/activities',
    summary: 'Activities by start, with the caller’s place in each',
    query: listQuery(['upcoming', 'mine', 'past']),
    handle: listForTherapist,
  },
  {
    method: 'GET',
    path: '/activities/:id',
    summary: 'An activity',
    finds: 'activities',
    handle: (ctx) => readForTherapist(ctx, ctx.params.id),
  },
  {
    method: 'PUT',
    path: '/activities/:id/sign-up',
    summary: 'Take a seat or the last place in line, or change the note',
    verified: true,
    finds: 'activities',
    body: signUpSchema,
    handle: thenRead(signUp),
  },
  {
    method: 'DELETE',
    path: '/activities/:id/sign-up',
    summary: 'Give up a seat or a place in line',
    finds: 'activities',
    handle: thenRead(withdraw),
  },
  {
    method: 'GET',
    path: '/activities/:id/calendar.ics',
    summary: 'An activity as iCalendar',
    finds: 'activities',
    linkable: true,
    handle: downloadCalendar,
  },
  {
    method: 'GET',
    path: '/activity-notices',
    summary: 'Unseen notices of promotions, moves and cancellations',
    query: pageQuery,
    handle: listNotices,
  },
  {
    method: 'POST',
    path: '/activity-notices/:noticeId/seen',
    summary: 'Dismiss a notice',
    handle: markSeen,
  },
  {
    method: 'POST',
    path: '/activities/:id/reminder-seen',
    summary: 'Dismiss the reminder that rang at an instant',
    finds: 'activities',
    body: seenReminder,
    handle: (ctx) =>
      changeOwnSignUp(ctx, ctx.params.id, {reminderSeen: ctx.body.at}),
  },
  {
    method: 'POST',
    path: '/new-activities/seen',
    summary: 'Stop marking these activities as new',
    body: seenActivities,
    handle: markNewsSeen,
  },
].map((route) => ({...route, role: 'therapist', lock: false}));
