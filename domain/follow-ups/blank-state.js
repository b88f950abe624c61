// Apart from the steps in state.js, so that a list needs none of their schemas.
export const NO_DETAILS = {
  /** HH:mm in the therapist's zone. */
  time: null,
  channel: null,
  site: null,
  purpose: null,
  remindPatient: false,
};

export const NO_BOOKING = {
  nextDate: null,
  ...NO_DETAILS,
  /** The note that decided it, or null if that was done by hand. */
  setBy: null,
  /** Whether that note ended it only by being the contact that was booked. */
  isFulfilled: false,
};

export const NO_FOLLOW_UPS = {
  ...NO_BOOKING,
  /** The day on which it was last booked, moved or cancelled by hand. */
  bookedOn: null,
  snoozedUntil: null,
  lastContact: null,
  /** The dates of unanswered attempts since the last contact. */
  unanswered: [],
  lastSaved: null,
  /** What Needs attention reads of the measures and goals. */
  worsening: null,
  nextGoal: null,
};
