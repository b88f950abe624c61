import {sql} from 'kysely';
import {asHours, minutesOf} from '#domain/activities/hours.js';
import {maySeeJoinUrl, seatsLeft} from '#domain/activities/seats.js';
import {dateIn} from '#domain/calendar.js';
import {notFound} from '../../base/core/errors.js';

/** Activities as `a`, with their host as `host`. */
export const selectActivities = (db) =>
  db
    .selectFrom('activities as a')
    .leftJoin('experts as host', 'host.id', 'a.hostId')
    .selectAll('a')
    .select(['host.name as hostName', 'host.title as hostTitle']);

// Counted on reading, so that no withdrawal has to renumber the line.
const placeInLine = sql`case when mine.state = 'waiting' then (
  select count(*) from "activitySignups" ahead
  where ahead."activityId" = a.id and ahead.state = 'waiting'
    and ahead."arrivedIn" <= mine."arrivedIn"
) end`;

/** The same, with one therapist's sign-up, if any, as `mine`. */
export const selectActivitiesFor = (db, therapistId) =>
  selectActivities(db)
    .leftJoin('activitySignups as mine', (join) =>
      join
        .onRef('mine.activityId', '=', 'a.id')
        .on('mine.therapistId', '=', therapistId),
    )
    .leftJoin('activityWithdrawals as gone', (join) =>
      join
        .onRef('gone.activityId', '=', 'a.id')
        .on('gone.therapistId', '=', therapistId),
    )
    .select([
      'mine.state',
      'mine.attended',
      'mine.changedIn',
      'mine.note',
      'mine.reminderSeen',
      'gone.therapistId as leftBy',
      placeInLine.as('position'),
      (select) =>
        select
          .selectFrom('accounts')
          .select('contactEndedAt')
          .whereRef('accounts.id', '=', 'mine.therapistId')
          .as('rejectedAt'),
    ]);

export const selectSignedUp = (db, therapistId) =>
  selectActivitiesFor(db, therapistId).where(
    'mine.therapistId',
    '=',
    therapistId,
  );

export const oneActivity = (query, id) =>
  query.where('a.id', '=', id).executeTakeFirstOrThrow(() => notFound());

/** What changes as people sign up. Of two copies, the higher version is right. */
export const seatsView = (row) => ({
  id: row.id,
  version: row.version,
  capacity: row.capacity,
  seatsLeft: seatsLeft(row),
  waiting: row.waiting,
});

const lengthView = (minutes) => ({minutes, hours: asHours(minutes)});

export const hasWithdrawn = (row) => Boolean(row.leftBy) && !row.state;

const commonView = (row) => ({
  ...seatsView(row),
  title: row.title,
  description: row.description,
  objectives: row.objectives,
  organiser: row.organiser,
  contact: row.contact,
  cost: row.cost,
  accreditationNo: row.accreditationNo,
  field: row.field,
  host: row.hostId && {
    id: row.hostId,
    name: row.hostName,
    title: row.hostTitle,
  },
  coverUrl: row.coverUrl,
  location: row.location,
  address: row.address,
  online: row.online,
  date: dateIn(row.timeZone, row.startsAt),
  startsAt: row.startsAt,
  endsAt: row.endsAt,
  timeZone: row.timeZone,
  signUpClosesAt: row.signUpClosesAt,
  ...lengthView(minutesOf(row)),
  cancelledAt: row.cancelledAt,
  cancelReason: row.cancelReason,
});

/** A rejected therapist keeps the seat, and gets the link again once verified. */
export const joinUrlOf = (row) =>
  maySeeJoinUrl(row, row.state) && !row.rejectedAt ? row.joinUrl : null;

export const therapistView = (row) => ({
  ...commonView(row),
  signUp: row.state && {state: row.state, position: row.position},
  withdrawn: hasWithdrawn(row),
  note: row.note,
  reminderSeen: row.reminderSeen,
  attended: row.attended,
  joinUrl: joinUrlOf(row),
});

export const reviewerView = (row) => ({
  ...commonView(row),
  confirmed: row.confirmed,
  joinUrl: row.joinUrl,
});

export const readForTherapist = async ({db, account}, id) =>
  therapistView(await oneActivity(selectActivitiesFor(db, account.id), id));

export const readForReviewer = async ({db}, id) =>
  reviewerView(await oneActivity(selectActivities(db), id));
