-- Reminders to patients. A repeat stays scheduled, and each sending is a row of its own.
create table "reminders" (
  "id" text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  "appUserId" text not null references accounts,
  "origin" text not null,
  "text" text not null,
  "status" text not null,
  "dueAt" text not null,
  "repeat" json,
  "sentAt" text,
  "receivedAt" text,
  -- When it was scheduled, and then when it was sent or stopped.
  "listedAt" text not null
);
create index "remindersToSend" on "reminders" ("dueAt") where "status" = 'scheduled';
create index "remindersToSendByTherapist" on "reminders" ("therapistId", "dueAt") where "status" = 'scheduled';
create index "remindersByStatus" on "reminders" ("patientId", "status");
create index "remindersByPatient" on "reminders" ("patientId", "listedAt", "id");
create index "remindersByRecipient" on "reminders" ("appUserId", "sentAt", "id");

create table "nudges" (
  "patientId" text primary key references patients on delete cascade,
  "therapistId" text not null references accounts,
  -- Both are null while it is switched off.
  "text" text,
  "checkAt" text,
  "sentOn" text
);
create index "nudgesToCheck" on "nudges" ("checkAt");
create index "nudgesByTherapist" on "nudges" ("therapistId", "checkAt");

create table "stockTexts" (
  "therapistId" text primary key references accounts,
  "texts" json not null
);
