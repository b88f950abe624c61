// The form has a date and a time on the patient's wall; the request has an instant.
import {z} from 'zod';
import {addDays, instantAt} from '#domain/calendar.js';
import {calendarDate, timeOfDay} from '#domain/fields.js';
import {
  reminderProblems,
  reminderText,
  repeatSchema,
} from '#domain/reminders/schemas.js';
import {nowInstant} from '../../../utils/clock';

export const TIMINGS = ['now', 'later', 'repeat'];

const USUAL_TIME = '09:00';
const USUAL_DAYS = [1, 3, 5];
const USUAL_LENGTH_DAYS = 28;

export const blankReminder = (today) => ({
  text: '',
  timing: 'now',
  date: addDays(today, 1),
  time: USUAL_TIME,
  repeat: {
    days: USUAL_DAYS,
    time: USUAL_TIME,
    until: addDays(today, USUAL_LENGTH_DAYS),
  },
});

const timed = (timing, fields) =>
  z.object({timing: z.literal(timing), text: reminderText, ...fields});

export const reminderFormSchema = (timeZone) =>
  z
    .discriminatedUnion('timing', [
      timed('now'),
      timed('later', {date: calendarDate, time: timeOfDay}),
      timed('repeat', {repeat: repeatSchema}),
    ])
    .transform(({text, date, time, repeat}, context) => {
      const body = {
        text,
        repeat,
        dueAt: date && instantAt(timeZone, date, time),
      };
      const problems = reminderProblems(body, timeZone, nowInstant());
      for (const [path, message] of Object.entries(problems)) {
        context.addIssue({
          code: 'custom',
          message,
          path: path === 'dueAt' ? ['time'] : path.split('.'),
        });
      }
      return body;
    });
