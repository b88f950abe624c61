create table patients (
  id text primary key,
  "therapistId" text not null references accounts,
  name text not null,
  sex text,
  "birthDate" text,
  phone text,
  site text,
  diagnosis text not null default '',
  "surgeryDate" text,
  "dischargeDate" text,
  contraindications text not null default '',
  notes text not null default '',
  "createdAt" text not null,

  "linkedAppUserId" text unique references accounts,
  -- The last account that was linked. It outlives a discharge.
  "appUserId" text references accounts,
  "linkedAt" text,
  "timeZone" text not null,

  care json not null,
  "nextFollowUp" text,
  "reviewedContraindications" text not null default '',
  "holdReceivedAt" text,
  -- The end of therapy. "dischargeDate" is the day of leaving hospital.
  "dischargedAt" text,
  "dischargeReason" text,

  -- Derived on every write, for searching and sorting.
  revision text not null,
  "sortName" text not null default '',
  "searchText" text not null default '',
  "lastSessionOn" text not null default ''
);
create index "patientsByName" on patients ("therapistId", "sortName", id);
create index "patientsByActivity" on patients ("therapistId", "lastSessionOn", id);
create index "patientsByAppUser" on patients ("appUserId", "linkedAt");

-- The digest's pauses as instants, so that a query can filter by status.
create table pauses (
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  "startsAt" text not null,
  "endsAt" text,
  primary key ("patientId", "startsAt")
);
create index "pausesByTherapist" on pauses ("therapistId", "startsAt");

create table invites (
  code text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  "expiresAt" text not null,
  "usedAt" text
);
create index "invitesByPatient" on invites ("patientId");

create table attachments (
  id text primary key,
  "therapistId" text not null references accounts,
  "patientId" text not null references patients on delete cascade,
  kind text not null,
  url text not null unique,
  "createdAt" text not null
);
create index "attachmentsByPatient" on attachments ("patientId", "createdAt", id);
