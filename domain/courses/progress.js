// Progress is {lessonIndex, positionSec, positions}: the lesson played last, and seconds by lesson index.
export const NOT_STARTED = Object.freeze({
  lessonIndex: 0,
  positionSec: 0,
  positions: {},
});

export const withPosition = (progress, {lessonIndex, positionSec}) => ({
  lessonIndex,
  positionSec,
  positions: {...progress.positions, [lessonIndex]: positionSec},
});

export const positionIn = (progress, index) => progress.positions[index] ?? 0;

export const isWatched = (progress, lessons, index) =>
  positionIn(progress, index) >= lessons[index].seconds;

/** A lesson that was watched to its end plays again from the start. */
export const resumeAt = (progress, lessons, index) =>
  isWatched(progress, lessons, index) ? 0 : positionIn(progress, index);

/** The lesson played last or, if that one is finished, the next that is not. */
export function lessonToOpen(progress, lessons) {
  const last = Math.min(progress.lessonIndex, lessons.length - 1);
  const next = lessons.findIndex(
    (_, index) => index >= last && !isWatched(progress, lessons, index),
  );
  return next === -1 ? last : next;
}

export const watchedCount = (progress, lessons) =>
  lessons.filter((_, index) => isWatched(progress, lessons, index)).length;

export const totalSeconds = (lessons) =>
  lessons.reduce((sum, {seconds}) => sum + seconds, 0);

/** The share of the course's running time that has been played, rounded down. */
export function percentPlayed(progress, lessons) {
  const played = lessons.map(({seconds}, index) => ({
    seconds: Math.min(seconds, positionIn(progress, index)),
  }));
  return Math.floor((100 * totalSeconds(played)) / totalSeconds(lessons));
}
