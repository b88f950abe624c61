// Apart from the steps in state.js, so that a list needs none of their schemas.
export const NO_FOLLOW_UPS = {
  nextDate: null,
  snoozedUntil: null,
  /** The follow-up that sets the reminder. */
  source: null,
  /** The last move or cancellation. It holds while its source does. */
  booking: null,
  lastContact: null,
  /** The dates of unanswered attempts since the last contact. */
  unanswered: [],
  lastSaved: null,
};
