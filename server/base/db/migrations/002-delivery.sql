-- A therapist's row here is also the lock on their caseload.
create table feeds (
  "therapistId" text primary key references accounts on delete cascade,
  sequence integer not null
);

-- The latest change of each synced record.
create table changes (
  "therapistId" text not null,
  kind text not null,
  id text not null,
  sequence integer not null,
  primary key ("therapistId", kind, id)
);
create index "changesInOrder" on changes ("therapistId", sequence, kind, id);

create table "idempotencyKeys" (
  "accountId" text not null,
  key text not null,
  answer json,
  "createdAt" text not null,
  primary key ("accountId", key)
);
create index "idempotencyKeysByAge" on "idempotencyKeys" ("createdAt");

-- Socket frames on their way from a command to a server on SQLite.
create table signals (
  id text primary key,
  frames json not null
);

-- SMS and mail that a gateway has not taken yet.
create table dispatches (
  id text primary key,
  channel text not null,
  recipient text not null,
  subject text not null,
  body text not null,
  attempts integer not null default 0,
  "dueAt" text not null,
  "expiresAt" text not null
);
create index "dispatchesByDue" on dispatches (channel, "dueAt");
