create table installation (
  name text primary key,
  value text
);

create table accounts (
  id text primary key,
  role text not null,
  email text unique,
  phone text unique,
  "passwordHash" text,
  "timeZone" text not null,
  "reminderTime" text not null default '09:00',
  "consultationFee" integer not null default 0,
  notifications json not null default '{}',
  status text,
  "rejectReason" text,
  name text,
  title text,
  specialties json not null default '[]',
  sites json not null default '[]',
  "licenceNo" text,
  "licencePhotoUrl" text,
  "createdAt" text not null
);
create index "accountsByRole" on accounts (role, "createdAt", id);

-- One row for each token.
create table devices (
  id text primary key,
  "accountId" text not null references accounts on delete cascade,
  "tokenHash" text not null unique,
  name text,
  "createdAt" text not null,
  "lastUsedAt" text not null
);
create index "devicesByAccount" on devices ("accountId");

-- The one live sign-in or reset code of a phone number or e-mail address.
create table codes (
  address text primary key,
  "codeHash" text not null,
  tries integer not null,
  "expiresAt" text not null
);

create table tries (
  key text primary key,
  count integer not null,
  "resetsAt" text not null
);

create table links (
  "secretHash" text primary key,
  "deviceId" text not null references devices on delete cascade,
  path text not null,
  "createdAt" text not null
);
create index "linksByDevice" on links ("deviceId");
