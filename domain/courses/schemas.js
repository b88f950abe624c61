import {z} from 'zod';
import {
  FIELDS_OF_PRACTICE,
  httpsAddress,
  instant,
  oneOf,
  reference,
  requiredText,
  text,
  uploadedFile,
  wholeNumber,
} from '../fields.js';

const MOST_LESSONS = 100;
const LONGEST_LESSON_SECONDS = 86_400;

const lesson = z.object({
  title: requiredText(),
  videoUrl: z.union([uploadedFile, httpsAddress], {
    error: 'Use the path of an uploaded video, or an https address.',
  }),
  seconds: wholeNumber(1, LONGEST_LESSON_SECONDS),
});

const course = z.object({
  field: oneOf(FIELDS_OF_PRACTICE),
  expertId: reference,
  title: requiredText(),
  summary: text(2000),
  lessons: z
    .array(lesson, 'List the lessons.')
    .min(1, 'Add at least one lesson.')
    .max(MOST_LESSONS, `Use at most ${MOST_LESSONS} lessons.`),
});

export const newCourse = course.extend({
  summary: course.shape.summary.default(''),
});

export const courseChanges = course.partial();

export const courseFilter = course
  .pick({field: true, expertId: true})
  .partial();

export const playPosition = z.object({
  lessonIndex: wholeNumber(0, MOST_LESSONS - 1),
  positionSec: wholeNumber(0, LONGEST_LESSON_SECONDS),
  playedAt: instant.optional(),
});
