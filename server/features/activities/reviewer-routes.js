import {
  LARGEST_CAPACITY,
  activityChanges,
  attendanceMarks,
  cancellation,
  newActivity,
} from '#domain/activities/schema.js';
import {pageQuery} from '../../base/http/paging.js';
import {listForReviewer, listQuery} from './listing.js';
import {cancelActivity, editActivity, publishActivity} from './publishing.js';
import {readForReviewer} from './read.js';
import {markAttendance, rosterCsv, rosterPage, wholeRoster} from './roster.js';
import {sendCsv} from './spreadsheet.js';

const thenRead = (change) => async (ctx) => {
  await change(ctx, ctx.params.id);
  return readForReviewer(ctx, ctx.params.id);
};

const downloadRoster = async (ctx) =>
  sendCsv(ctx, 'roster', rosterCsv(await wholeRoster(ctx.db, ctx.record.id)));

export const reviewerRoutes = [
  {
    method: 'POST',
    path: '/review/activities',
    summary: 'Publish an activity',
    body: newActivity,
    handle: async (ctx) => readForReviewer(ctx, await publishActivity(ctx)),
  },
  {
    method: 'GET',
    path: '/review/activities',
    summary: 'Activities by start, cancelled ones too',
    query: listQuery(['upcoming', 'past']),
    handle: listForReviewer,
  },
  {
    method: 'GET',
    path: '/review/activities/:id',
    summary: 'An activity',
    finds: 'activities',
    handle: (ctx) => readForReviewer(ctx, ctx.params.id),
  },
  {
    method: 'PATCH',
    path: '/review/activities/:id',
    summary: 'Edit an activity, and tell those who signed up of a move',
    finds: 'activities',
    body: activityChanges,
    handle: thenRead(editActivity),
  },
  {
    method: 'POST',
    path: '/review/activities/:id/cancel',
    summary: 'Cancel an activity',
    finds: 'activities',
    body: cancellation,
    handle: thenRead(cancelActivity),
  },
  {
    method: 'GET',
    path: '/review/activities/:id/roster',
    summary: 'Those with a seat, then the waiting list',
    finds: 'activities',
    query: pageQuery,
    handle: rosterPage,
  },
  {
    method: 'GET',
    path: '/review/activities/:id/roster.csv',
    summary: 'The roster for a spreadsheet',
    finds: 'activities',
    linkable: true,
    handle: downloadRoster,
  },
  {
    method: 'PUT',
    path: '/review/activities/:id/attendance',
    summary: 'Mark who attended',
    finds: 'activities',
    body: attendanceMarks,
    // One request marks a whole congress, and a mark has three values.
    limits: {list: LARGEST_CAPACITY, values: 3 * LARGEST_CAPACITY + 1},
    handle: thenRead(markAttendance),
  },
].map((route) => ({...route, role: 'reviewer'}));
