// How many of a patient's latest notes `patientFollowUps` holds.
export const KEPT_ON_THE_PHONE = 30;
