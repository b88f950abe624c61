/*
 * Every kind of record that the phone keeps a copy of.
 *
 * scope     'account'  about the therapist, or about no one patient
 *           'patient'  one record a patient, under the patient's id: it is
 *                      audited, and deleted with the patient
 * read      when the phone reads it from disk: at the 'start', just 'after'
 *           it, or 'on-demand' when a screen asks for one record
 * version   raise it when the record's shape changes, and phones download afresh
 */
export const SYNCED_KINDS = {
  me: {scope: 'account', read: 'start', version: 2},
  stockTexts: {scope: 'account', read: 'start', version: 1},

  patient: {scope: 'patient', read: 'start', version: 3},
  patientPhotos: {scope: 'patient', read: 'on-demand', version: 1},

  patientPlans: {scope: 'patient', read: 'on-demand', version: 2},
  planTemplate: {scope: 'account', read: 'start', version: 2},

  exercise: {scope: 'account', read: 'start', version: 2},

  patientSessions: {scope: 'patient', read: 'on-demand', version: 2},
  alert: {scope: 'account', read: 'start', version: 2},
  comment: {scope: 'account', read: 'start', version: 1},

  followUpSettings: {scope: 'account', read: 'start', version: 1},
  followUpState: {scope: 'patient', read: 'start', version: 2},
  patientFollowUps: {scope: 'patient', read: 'on-demand', version: 2},
  patientHistory: {scope: 'patient', read: 'on-demand', version: 2},
  patientReminders: {scope: 'patient', read: 'on-demand', version: 1},

  myActivity: {scope: 'account', read: 'start', version: 2},
  activityNotice: {scope: 'account', read: 'start', version: 1},
  newActivity: {scope: 'account', read: 'start', version: 1},
  learningEntry: {scope: 'account', read: 'start', version: 1},
  learningTarget: {scope: 'account', read: 'start', version: 1},
  activityReflection: {scope: 'account', read: 'start', version: 1},
  expertFollow: {scope: 'account', read: 'start', version: 1},

  conversation: {scope: 'patient', read: 'after', version: 1},
  courseProgress: {scope: 'account', read: 'start', version: 2},
};

/** The names of the kinds that have these properties, such as `{read: 'start'}`. */
export const kindsWith = (wanted) =>
  Object.keys(SYNCED_KINDS).filter((kind) =>
    Object.entries(wanted).every(
      ([property, value]) => SYNCED_KINDS[kind][property] === value,
    ),
  );

export const isReadOnDemand = (kind) =>
  SYNCED_KINDS[kind]?.read === 'on-demand';

/**
 * A snapshot brings all of a patient's on-demand records as one change of this kind.
 * Its record is the JSON of `{kind: record}` as raw DEFLATE in base64, which phones store as it is.
 */
export const BUNDLE = 'bundle';

export const BUNDLED_KINDS = kindsWith({read: 'on-demand'});

/** The `{kind, id}` of each record that a change brings. */
export const namesIn = ({kind, id}) =>
  (kind === BUNDLE ? BUNDLED_KINDS : [kind]).map((kind) => ({kind, id}));
