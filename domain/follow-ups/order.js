// Apart from notes.js, so that a list needs none of its schemas.
export const stands = (followUp) => !followUp.enteredInErrorAt;

/** By date, and the later saved first on a tie. */
export const newestFirst = (a, b) =>
  a.date === b.date ? b.sequence - a.sequence : a.date < b.date ? 1 : -1;
