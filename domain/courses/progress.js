// Progress is {lessonIndex, positionSec, positions, watched}: the lesson played last,
// seconds by lesson index, and the lessons that were once played to their end.
export const NOT_STARTED = Object.freeze({
  lessonIndex: 0,
  positionSec: 0,
  positions: {},
  watched: [],
});

export const positionIn = (progress, index) => progress.positions[index] ?? 0;

const isAtEnd = (progress, lessons, index) =>
  positionIn(progress, index) >= lessons[index].seconds;

export const isWatched = (progress, lessons, index) =>
  isAtEnd(progress, lessons, index) ||
  Boolean(progress.watched?.includes(index));

const watchedIn = (progress, lessons) =>
  [...lessons.keys()].filter((index) => isWatched(progress, lessons, index));

/** Playing a lesson again moves its position, and leaves it watched. */
export function withPosition(progress, lessons, {lessonIndex, positionSec}) {
  const moved = {
    positions: {...progress.positions, [lessonIndex]: positionSec},
    watched: watchedIn(progress, lessons),
  };
  return {
    ...moved,
    lessonIndex,
    positionSec,
    watched: watchedIn(moved, lessons),
  };
}

/** The same for a report that can arrive late. `playedAt` holds an instant for each position. */
export function withReport(progress, lessons, report) {
  const {lessonIndex, playedAt: at} = report;
  const moved = withPosition(progress, lessons, report);
  if (at < progress.playedAt[lessonIndex])
    return {...progress, watched: moved.watched};
  const playedAt = {...progress.playedAt, [lessonIndex]: at};
  if (at < progress.playedAt[progress.lessonIndex]) {
    return {
      ...progress,
      positions: moved.positions,
      watched: moved.watched,
      playedAt,
    };
  }
  return {...moved, playedAt};
}

/** A lesson that stopped at its end plays again from the start. */
export const resumeAt = (progress, lessons, index) =>
  isAtEnd(progress, lessons, index) ? 0 : positionIn(progress, index);

/** The lesson played last or, if that one is finished, the next that is not. */
export function lessonToOpen(progress, lessons) {
  const last = Math.min(progress.lessonIndex, lessons.length - 1);
  if (!isAtEnd(progress, lessons, last)) return last;
  const next = lessons.findIndex(
    (_, index) => index > last && !isWatched(progress, lessons, index),
  );
  return next === -1 ? last : next;
}

export const watchedCount = (progress, lessons) =>
  watchedIn(progress, lessons).length;

export const totalSeconds = (lessons) =>
  lessons.reduce((sum, {seconds}) => sum + seconds, 0);

/** The share of the course's running time that has been played, rounded down. */
export function percentPlayed(progress, lessons) {
  const played = lessons.map(({seconds}, index) => ({
    seconds: isWatched(progress, lessons, index)
      ? seconds
      : positionIn(progress, index),
  }));
  return Math.floor((100 * totalSeconds(played)) / totalSeconds(lessons));
}
