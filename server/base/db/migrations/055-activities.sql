create table activities (
  id text primary key,
  title text not null,
  description text not null,
  field text not null,
  "hostId" text references experts,
  "coverUrl" text,
  location text not null,
  address text not null,
  online boolean not null,
  "joinUrl" text,
  "startsAt" text not null,
  "endsAt" text not null,
  "timeZone" text not null,
  "signUpClosesAt" text,
  hours double precision,
  capacity integer not null,
  confirmed integer not null,
  waiting integer not null,
  "cancelledAt" text,
  "cancelReason" text,
  -- Rises with every change to the activity or its sign-ups.
  version integer not null,
  -- The version of the reviewer's last change.
  "editedIn" integer not null,
  "searchText" text not null,
  "createdAt" text not null,
  check (confirmed >= 0 and confirmed <= capacity and waiting >= 0)
);

create index "activitiesByStart" on activities ("startsAt", id);

create index "activitiesByCover" on activities ("coverUrl");

create index "activitiesByHost" on activities ("hostId");

create table "activitySignups" (
  "activityId" text not null references activities on delete cascade,
  "therapistId" text not null references accounts,
  state text not null,
  -- Versions of the activity. The first is the order of arrival.
  "arrivedIn" integer not null,
  "changedIn" integer not null,
  "signedUpAt" text not null,
  attended boolean,
  primary key ("therapistId", "activityId")
);

create unique index "activitySignupsInOrder" on "activitySignups" ("activityId", state, "arrivedIn");

-- A notice is deleted once it has been seen.
create table "activityNotices" (
  id text primary key,
  "activityId" text not null references activities on delete cascade,
  "therapistId" text not null references accounts on delete cascade,
  kind text not null,
  "before" json,
  "createdAt" text not null,
  unique ("activityId", "therapistId", kind)
);

create index "activityNoticesByTherapist" on "activityNotices" ("therapistId", "createdAt", id);

create table "calendarFeeds" (
  "therapistId" text primary key references accounts on delete cascade,
  secret text not null unique
);
