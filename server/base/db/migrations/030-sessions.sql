create table sessions (
  id text primary key,
  "therapistId" text not null,
  "patientId" text not null references patients on delete cascade,
  "planItemId" text not null references "planItems" on delete cascade,
  date text not null,
  -- Its place in the timeline: when it first arrived, or noon of its date if it came late.
  at text not null,
  "recordedAt" text not null,
  done boolean not null,
  "setsDone" integer,
  "repsDone" integer,
  "painBefore" integer,
  "painAfter" integer,
  comment text,
  "overCurrent" boolean not null default false,
  feedback text,
  "feedbackAt" text,
  "searchText" text not null default '',
  unique ("planItemId", date)
);
create index "sessionsByDate" on sessions ("patientId", date, id);
create index "sessionsInTimeline" on sessions ("patientId", at, id);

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
  unique ("sessionId", "startedAt", "deviceSerial")
);
create index "deviceRunsByPatient" on "deviceRuns" ("patientId");

create table alerts (
  id text primary key,
  "therapistId" text not null,
  "patientId" text not null references patients on delete cascade,
  "sessionId" text not null references sessions on delete cascade,
  kind text not null,
  "raisedAt" text not null,
  -- What raised it, as it was then: the session may be corrected afterwards.
  facts json not null,
  "acknowledgedAt" text,
  note text,
  unique ("sessionId", kind)
);
create index "alertsByPatient" on alerts ("patientId");
create index "openAlerts" on alerts ("therapistId", "raisedAt", id) where "acknowledgedAt" is null;
