import ical from 'ical-generator';
import {placeWords} from '#domain/activities/moves.js';
import {hasWithdrawn, joinUrlOf} from './read.js';

const FEED_REFRESH_SECONDS = 60 * 60;

// RFC 5545 asks for at least one component, and this is one that no calendar shows.
const UTC_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
].join('\r\n');

// iCalendar text cannot hold control characters, and the library passes them on.
const plain = (text) => text.replace(/(?![\t\r\n])\p{Cc}/gu, ' ');

const paragraphs = (parts) => plain(parts.filter(Boolean).join('\n\n'));

function statusOf(row) {
  if (row.cancelledAt || hasWithdrawn(row)) return 'CANCELLED';
  return row.state === 'waiting' ? 'TENTATIVE' : 'CONFIRMED';
}

// Times are in UTC, which every calendar reads without a zone table.
function eventOf(row, now) {
  const joinUrl = joinUrlOf(row);
  const isWaiting = statusOf(row) === 'TENTATIVE';
  return {
    id: `${row.id}@remote-rehab`,
    // A promotion changes this therapist's event as much as an edit does.
    // So does leaving, and only the version is sure to be past that.
    sequence: row.state ? Math.max(row.editedIn, row.changedIn) : row.version,
    stamp: new Date(now),
    start: new Date(row.startsAt),
    end: new Date(row.endsAt),
    status: statusOf(row),
    summary: plain(row.title),
    location: plain(placeWords(row)),
    description:
      paragraphs([
        row.cancelReason && `Cancelled: ${row.cancelReason}`,
        hasWithdrawn(row) && 'You have withdrawn.',
        isWaiting && 'You are on the waiting list.',
        joinUrl && `Join: ${joinUrl}`,
        row.hostName && `Host: ${row.hostName}`,
        row.description,
      ]) || null,
  };
}

function sendCalendar({reply, now}, rows, options) {
  const calendar = ical({
    prodId: {company: 'Remote Rehab', product: 'Activities', language: 'EN'},
    events: rows.map((row) => eventOf(row, now)),
    ...options,
  });
  reply.type('text/calendar; charset=utf-8');
  // The library leaves off the last line ending, which the format requires.
  const text = `${calendar}\r\n`;
  return rows.length
    ? text
    : text.replace('END:VCALENDAR', `${UTC_ZONE}\r\n$&`);
}

export function calendarFile(ctx, row) {
  ctx.reply.header('content-disposition', 'inline; filename="activity.ics"');
  return sendCalendar(ctx, [row], {});
}

export const calendarFeed = (ctx, rows) =>
  sendCalendar(ctx, rows, {
    name: 'Remote Rehab activities',
    ttl: FEED_REFRESH_SECONDS,
  });
