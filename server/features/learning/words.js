// How the printed pages and the spreadsheet say things.
import moment from 'moment-timezone';

export const dateWords = (date) => moment.utc(date).format('D MMM YYYY');

export const hourWords = (hours) =>
  `${hours} ${hours === 1 ? 'hour' : 'hours'}`;

export const SOURCE_WORDS = {
  attendance: 'Attendance marked by the organiser',
  own: 'Recorded by the therapist',
};

export const TYPE_WORDS = {
  activity: 'Activity',
  course: 'Course or event',
  reading: 'Reading',
  supervision: 'Supervision',
  teaching: 'Teaching',
  work: 'Learning at work',
  other: 'Other',
};
