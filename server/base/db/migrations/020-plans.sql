-- A plan's status depends on the date, and follows from its patient's care digest.
create table plans (
  id text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  title text not null,
  "startDate" text,
  -- A draft may hold any number here; publishing requires whole weeks.
  weeks double precision,
  fee integer,
  -- A draft's items, which may be incomplete. Publishing moves them to "planItems".
  "draftItems" json,
  "publishedAt" text,
  "reviewedContraindications" text,
  "reviewedBy" text,
  "reviewedAt" text,
  "createdAt" text not null,
  "updatedAt" text not null
);
create index "plansOfPatient" on plans ("patientId", "createdAt", id);
create index "plansOfTherapist" on plans ("therapistId");

create table "planItems" (
  id text primary key,
  "planId" text not null references plans on delete cascade,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  position integer not null,
  type text not null,
  name text not null,
  days json not null,
  side text,
  instructions text,
  sets integer,
  reps integer,
  "holdSec" integer,
  "videoUrl" text,
  mode text,
  "freqHz" integer,
  "pulseUs" integer,
  "maxMa" double precision,
  minutes integer,
  placement text,
  "onSec" integer,
  "offSec" integer
);
create unique index "itemsOfPlan" on "planItems" ("planId", position);
create index "planItemsOfPatient" on "planItems" ("patientId");
create index "planItemsOfTherapist" on "planItems" ("therapistId");

create table "planTemplates" (
  id text primary key,
  "therapistId" text not null references accounts,
  title text not null,
  weeks double precision,
  items json not null,
  "createdAt" text not null
);
create index "templatesOfTherapist" on "planTemplates" ("therapistId", "createdAt", id);

-- Each exercise that a therapist has published, as it was last prescribed.
create table exercises (
  id text primary key,
  "therapistId" text not null references accounts,
  "foldedName" text not null,
  name text not null,
  sets integer not null,
  reps integer not null,
  "holdSec" integer,
  instructions text,
  "videoUrl" text,
  uses integer not null
);
create unique index "exercisesOfTherapist" on exercises ("therapistId", "foldedName");
