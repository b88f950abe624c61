create table "followUps" (
  "id" text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  -- The order of saving within a patient, which settles a tie on the date.
  "sequence" integer not null,
  "date" text not null,
  "channel" text not null,
  "outcome" text not null,
  "findings" text not null,
  "nextDate" text,
  "painScore" integer,
  "measurement" json,
  "createdAt" text not null,
  "amendedAt" text,
  "earlierVersions" json not null,
  "enteredInErrorAt" text,
  "errorReason" text,
  unique ("patientId", "sequence")
);
create index "followUpsByDate" on "followUps" ("patientId", "date", "sequence");

-- One row a patient, so a patient cannot have two open follow-up reminders.
create table "followUpStates" (
  "patientId" text primary key references patients on delete cascade,
  "therapistId" text not null references accounts,
  "state" json not null,
  "dueAt" text,
  "sentAt" text
);
create index "followUpStatesByTherapist" on "followUpStates" ("therapistId", "dueAt", "patientId");
create index "followUpStatesToSend" on "followUpStates" ("dueAt") where "sentAt" is null;

-- 'none' sorts after every date, which puts patients with nothing booked last.
create index "patientsByNextFollowUp" on patients ("therapistId", coalesce("nextFollowUp", 'none'), id);
