/*
 * A bundle is the JSON of `{kind: record}` for one patient, as raw DEFLATE in base64.
 *
 * Its preset dictionary saves a fifth, since each bundle would otherwise spell out these runs of
 * fields once. A run that records no longer have does no harm. Phones store bundles, so **never
 * change this text**.
 */
export const BUNDLE_DICTIONARY = [
  '{"patientPhotos":null,"patientPlans":{"id":"","items":[{"id":"","patientId":"","title":"","startDate":"',
  '","weeks":12,"fee":0,"publishedAt":"","reviewedContraindications":null,"reviewedBy":null,"reviewedAt":null,',
  '"createdAt":"","updatedAt":"","phases":[{"title":"","weeks":4,"advice":null},{"title":"}],"continues":null,',
  '"copyOf":null,"status":"active","items":[{"type":"exercise","lineage":"","name":"","phases":null,"sets":3,',
  '"reps":10,"repsMax":null,"minutes":null,"holdSec":null,"load":null,"loadUnit":null,"equipment":null,',
  '"restSec":null,"effort":null,"timesPerDay":1,"days":[1,2,3,4,5,6,7],"side":null,"instructions":null,',
  '"exerciseId":null,"photoUrl":null,"videoUrl":null,"id":""},{"type":"electro","lineage":"","mode":"NMES",',
  '"maxMa":,"minutes":20,"freqHz":,"pulseUs":,"onSec":null,"offSec":null,"timesPerDay":1,"placement":null,',
  '"electrodes":[],"id":""}]}],"drafts":[],"otherDrafts":[]},"patientSessions":{"id":"","from":"","planId":"',
  '","position":0}],"sessions":[{"id":"","planItemId":"","date":"","bout":1,"at":"T12:00:00.000Z","recordedAt":"',
  'Z","enteredBy":"patient","done":true,"setsDone":,"repsDone":,"painBefore":,"painAfter":,"comment":"',
  '","overCurrent":false,"deviceRuns":[]},{"id":"","deviceSerial":"","startedAt":"Z","minutes":,"peakMa":',
  ',"aborted":false,"offPlan":null}]},{"id":""}],"readAt":"Z"},"patientFollowUps":{"id":"","sequence":1,"date":"',
  '","channel":"phone","outcome":"reached","findings":"","nextDate":"","painScore":null,"createdAt":"',
  'Z","amendedAt":null,"earlierVersions":[],"enteredInErrorAt":null,"errorReason":null,"measurements":[{"name":"',
  '","value":,"unit":"°","side":"left"},{"name":"","side":"right"}],"replacedBooking":{"nextDate":null,',
  '"time":null,"channel":null,"site":null,"purpose":null,"remindPatient":false,"setBy":null,"isFulfilled":false}}],',
  '"earlier":[],"goals":[{"id":"","text":"","date":null,"state":"open","createdAt":"Z","closedAt":null,',
  '"measure":{"name":"},"target":}]},"patientHistory":{"id":"","kind":"reminder","at":"Z","serial":"',
  '","data":{"event":"sent","reminderId":"","origin":"therapist"}},{"id":"","kind":"consultation","at":"',
  '"started","consultationId":"","callSeconds":0,"reason":null}},"kind":"goal","set","goalId":"","kind":"plan",',
  '"published","planId":"","kind":"status","linked"}},"kind":"follow-up","recorded","followUpId":"","late":true,',
  '"hasOlder":false},"patientReminders":{"id":"","scheduled":[],"earlier":[{"id":"","dueAt":"Z","sentAt":"',
  'Z","receivedAt":null,"target":"patient","origin":"therapist","status":"sent","repeat":null}],"nudgeText":null}}',
].join('');
