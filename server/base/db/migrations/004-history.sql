-- "serial" rises with each entry, and orders those that share an instant.
create table history (
  id text primary key,
  "therapistId" text not null,
  "patientId" text not null,
  kind text not null,
  at text not null,
  serial text not null,
  data json not null,
  "searchText" text not null
);
create index "historyByPatient" on history ("patientId", at, serial);
create index "historyByKind" on history ("patientId", kind, at, serial);

-- No foreign keys: the trail outlives a deleted record.
create table audit (
  id text not null,
  "patientId" text not null,
  "accountId" text not null,
  "deviceId" text not null,
  action text not null,
  at text not null,
  primary key ("patientId", id)
);
