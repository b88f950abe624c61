create table consultations (
  id text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  -- The patient's account, so that delivering a frame needs no look-up.
  "appUserId" text not null references accounts,
  -- Counts a patient's consultations from 1. Only the last can be under way.
  position integer not null,
  status text not null,
  "startedBy" text not null,
  reason text,
  fee integer not null,
  "callSeconds" integer not null,
  "requestedAt" text not null,
  "expiresAt" text,
  "openedAt" text,
  "closedAt" text,
  unique ("patientId", position)
);
create index "consultationsByTherapist" on consultations ("therapistId", "requestedAt", id);
create index "consultationsByStatus" on consultations ("therapistId", status, "requestedAt", id);
create index "consultationsToExpire" on consultations ("expiresAt") where status = 'requested';

create table messages (
  id text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  "consultationId" text not null references consultations on delete cascade,
  -- Counts a patient's messages from 1 with no gaps, across consultations.
  seq integer not null,
  sender text not null,
  kind text not null,
  body text not null,
  "callSeconds" integer,
  "sentAt" text not null,
  "readAt" text,
  unique ("patientId", seq)
);
create index "messagesUnread" on messages ("patientId", sender, seq) where "readAt" is null;
create index "messagesByImage" on messages (body) where kind = 'image';

create table calls (
  id text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  "consultationId" text not null references consultations on delete cascade,
  "appUserId" text not null references accounts,
  caller text not null,
  "startedAt" text not null,
  "answeredAt" text,
  "connectedAt" text,
  "therapistHeardAt" text,
  "patientHeardAt" text,
  deadline text not null,
  "endedAt" text,
  outcome text,
  seconds integer
);
create index "callsUnderWay" on calls ("therapistId") where "endedAt" is null;
create index "callsByPatient" on calls ("patientId");
