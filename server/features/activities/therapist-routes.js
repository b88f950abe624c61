import {page, pageQuery} from '../../base/http/paging.js';
import {calendarFile} from './calendar.js';
import {listForTherapist, listQuery} from './listing.js';
import {dropNotices, noticeView} from './notices.js';
import {oneActivity, readForTherapist, selectActivitiesFor} from './read.js';
import {signUp, withdraw} from './seating.js';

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
    ctx.own('activityNotices').selectAll(),
    ctx.query,
    {by: ['createdAt', 'id'], direction: 'desc'},
  );
  return {items: items.map(noticeView), next};
}

// One that has gone already, on another phone or under a later notice, is no error.
async function markSeen(ctx) {
  await dropNotices(ctx, {
    id: ctx.params.noticeId,
    therapistId: ctx.account.id,
  });
}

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
    summary: 'Take a seat, or the last place in line',
    verified: true,
    finds: 'activities',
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
].map((route) => ({...route, role: 'therapist', lock: false}));
