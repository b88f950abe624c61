-- No earlier release confirmed an address, so every account starts without.
alter table accounts add column "emailConfirmedAt" text;
-- From a rejection until the therapist is verified again, resubmitted or not.
alter table accounts add column "contactEndedAt" text;
alter table accounts add column "suspendedAt" text;
-- The row stays, emptied, because kept records and the audit trail refer to it.
alter table accounts add column "deletedAt" text;
create index "rejectedInContact" on accounts (id) where status = 'rejected' and "contactEndedAt" is null;

-- Where an account has signed in before. It outlives the device's token.
create table "knownDevices" (
  "accountId" text not null references accounts on delete cascade,
  "keyHash" text not null,
  "firstSignInAt" text not null,
  "lastSignInAt" text not null,
  primary key ("accountId", "keyHash")
);
alter table devices add column "keyHash" text;
