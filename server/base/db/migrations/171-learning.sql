-- Learning that a therapist records themselves.
create table "learningEntries" (
  id text primary key,
  "therapistId" text not null references accounts on delete cascade,
  date text not null,
  title text not null,
  provider text not null,
  type text not null,
  hours double precision not null,
  reflection text not null,
  "createdAt" text not null
);

create index "learningEntriesByDate" on "learningEntries" ("therapistId", date);

create table "learningPhotos" (
  id text primary key,
  "therapistId" text not null references accounts on delete cascade,
  "entryId" text not null references "learningEntries" on delete cascade,
  url text not null,
  "createdAt" text not null
);

create index "learningPhotosByEntry" on "learningPhotos" ("entryId");

create index "learningPhotosByUrl" on "learningPhotos" (url);

-- Apart from the sign-up, which reviewers read and a withdrawal deletes.
create table "activityReflections" (
  "therapistId" text not null references accounts on delete cascade,
  "activityId" text not null references activities,
  reflection text not null,
  primary key ("therapistId", "activityId")
);

-- A target holds for its year and those after, until the next one. Null hours end it.
create table "learningTargets" (
  "therapistId" text not null references accounts on delete cascade,
  year integer not null,
  hours double precision,
  primary key ("therapistId", year)
);
