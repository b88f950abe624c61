import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  isWatched,
  lessonToOpen,
  NOT_STARTED,
  percentPlayed,
  resumeAt,
  withPosition,
} from './progress.js';

const lessons = [{seconds: 600}, {seconds: 300}, {seconds: 100}];
const played = (...stops) =>
  stops.reduce(
    (progress, [lessonIndex, positionSec]) =>
      withPosition(progress, lessons, {lessonIndex, positionSec}),
    NOT_STARTED,
  );

test('each lesson keeps its own position', () => {
  const progress = played([0, 200], [1, 45]);
  const starts = [0, 1, 2].map((index) => resumeAt(progress, lessons, index));
  assert.deepEqual(starts, [200, 45, 0]);
  assert.equal(lessonToOpen(progress, lessons), 1);
});

test('a finished lesson starts again, and the course opens on the next', () => {
  const progress = played([0, 600]);
  assert.equal(resumeAt(progress, lessons, 0), 0);
  assert.equal(lessonToOpen(progress, lessons), 1);
  assert.equal(lessonToOpen(played([2, 100]), lessons), 2);
});

test('playing a watched lesson again leaves it watched', () => {
  const progress = played([0, 600], [0, 2]);
  assert.equal(isWatched(progress, lessons, 0), true);
  assert.equal(resumeAt(progress, lessons, 0), 2);
  assert.equal(percentPlayed(progress, lessons), 60);
});

test('progress through a course that was shortened still opens a lesson', () => {
  assert.equal(lessonToOpen(played([7, 20]), lessons), 2);
});

test('a course is at 100% only when every second has been played', () => {
  assert.equal(percentPlayed(played([0, 900], [1, 300], [2, 99]), lessons), 99);
  assert.equal(
    percentPlayed(played([0, 600], [1, 300], [2, 100]), lessons),
    100,
  );
});
