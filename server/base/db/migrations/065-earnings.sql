create table earnings (
  id text primary key,
  "therapistId" text not null references accounts,
  -- Income stays on the books when a record that was never linked is deleted.
  "patientId" text references patients on delete set null,
  source text not null,
  "sourceId" text not null,
  amount integer not null,
  month text not null,
  "earnedAt" text not null,
  unique (source, "sourceId")
);
create index "earningsByMonth" on earnings ("therapistId", month, "earnedAt", id);
create index "earningsByPatient" on earnings ("patientId");
