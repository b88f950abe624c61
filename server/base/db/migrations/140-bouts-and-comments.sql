-- SQLite cannot change a unique constraint, so sessions and the two tables that
-- refer to them are made again.
alter table alerts rename to "oldAlerts";
alter table "deviceRuns" rename to "oldDeviceRuns";
alter table sessions rename to "oldSessions";

create table sessions (
  id text primary key,
  "therapistId" text not null,
  "patientId" text not null references patients on delete cascade,
  "planItemId" text not null references "planItems" on delete cascade,
  date text not null,
  bout integer not null default 1,
  -- Its place in the timeline: when it first arrived, or noon of its date if it came late.
  at text not null,
  "recordedAt" text not null,
  "enteredBy" text not null default 'patient',
  done boolean not null,
  "setsDone" integer,
  "repsDone" integer,
  "painBefore" integer,
  "painAfter" integer,
  comment text,
  -- When the comment arrived, until the therapist has seen it.
  "unreadAt" text,
  "overCurrent" boolean not null default false,
  feedback text,
  "feedbackAt" text,
  "searchText" text not null default '',
  unique ("planItemId", date, bout)
);
insert into sessions (id, "therapistId", "patientId", "planItemId", date, at, "recordedAt", done, "setsDone", "repsDone", "painBefore", "painAfter", comment, "overCurrent", feedback, "feedbackAt", "searchText")
  select id, "therapistId", "patientId", "planItemId", date, at, "recordedAt", done, "setsDone", "repsDone", "painBefore", "painAfter", comment, "overCurrent", feedback, "feedbackAt", "searchText" from "oldSessions";

create table "deviceRuns" (
  id text primary key,
  "therapistId" text not null,
  "patientId" text not null references patients on delete cascade,
  "sessionId" text not null references sessions on delete cascade,
  "deviceSerial" text not null,
  "startedAt" text not null,
  minutes double precision not null,
  "peakMa" double precision not null,
  aborted boolean not null,
  -- Why the prescription did not ask for it.
  "offPlan" text,
  unique ("sessionId", "startedAt", "deviceSerial")
);
insert into "deviceRuns" (id, "therapistId", "patientId", "sessionId", "deviceSerial", "startedAt", minutes, "peakMa", aborted)
  select id, "therapistId", "patientId", "sessionId", "deviceSerial", "startedAt", minutes, "peakMa", aborted from "oldDeviceRuns";

create table alerts (
  id text primary key,
  "therapistId" text not null,
  "patientId" text not null references patients on delete cascade,
  "sessionId" text not null references sessions on delete cascade,
  kind text not null,
  "raisedAt" text not null,
  -- What raised it, as it was then: the session may be corrected afterwards.
  facts json not null,
  -- How many device runs have raised it.
  occurrence integer not null default 1,
  "acknowledgedAt" text,
  note text,
  -- [{reading, occurrence, acknowledgedAt, note}], for what something newer has followed.
  "earlierAcknowledgements" json not null default '[]',
  unique ("sessionId", kind)
);
insert into alerts (id, "therapistId", "patientId", "sessionId", kind, "raisedAt", facts, "acknowledgedAt", note, "earlierAcknowledgements")
  select id, "therapistId", "patientId", "sessionId", kind, "raisedAt", facts, "acknowledgedAt", note, "earlierAcknowledgements" from "oldAlerts";

drop table "oldAlerts";
drop table "oldDeviceRuns";
drop table "oldSessions";

create index "sessionsByDate" on sessions ("patientId", date, id);
create index "sessionsInTimeline" on sessions ("patientId", at, id);
create index "unreadComments" on sessions ("therapistId", "unreadAt", id) where "unreadAt" is not null;
create index "deviceRunsByPatient" on "deviceRuns" ("patientId");
create index "alertsByPatient" on alerts ("patientId");
create index "openAlerts" on alerts ("therapistId", "raisedAt", id) where "acknowledgedAt" is null;

-- The digest as it was before each change, to judge a device run by the instant that it started.
create table "earlierSchedules" (
  id text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  "replacedAt" text not null,
  care json not null
);
create index "earlierSchedulesByPatient" on "earlierSchedules" ("patientId", "replacedAt", id);

-- The therapist's latest reminder, message or follow-up during a lapse.
alter table patients add column outreach json;
