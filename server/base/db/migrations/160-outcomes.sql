alter table "followUps" add column "measurements" json not null default '[]';
-- The booking that the note replaced, which comes back if it was entered in error.
alter table "followUps" add column "replacedBooking" json;

-- A note's row carries its original and its last versions. Those between are here.
create table "followUpVersions" (
  "followUpId" text not null references "followUps" on delete cascade,
  "number" integer not null,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  "version" json not null,
  primary key ("followUpId", "number")
);
create index "followUpVersionsByPatient" on "followUpVersions" ("patientId");

-- The booking's day and time, as the due list is ordered.
alter table "followUpStates" add column "position" text;
drop index "patientsByNextFollowUp";

create table "followUpSettings" (
  "therapistId" text primary key references accounts,
  "settings" json not null
);

create table "goals" (
  "id" text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  "text" text not null,
  -- The measure and its target, which is a number or a muscle grade.
  "aim" json not null,
  "date" text,
  "state" text not null,
  "createdAt" text not null,
  "closedAt" text
);
create index "goalsByPatient" on "goals" ("patientId", "createdAt", "id");

create table "letters" (
  "id" text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  "recipient" text not null,
  "opinion" text not null,
  "recommendation" text not null,
  "period" json not null,
  "withNotes" boolean not null,
  "issuedAt" text not null,
  -- As it was issued, so that no later change to the record or the layout alters it.
  "page" text not null
);
create index "lettersByPatient" on "letters" ("patientId", "issuedAt", "id");
