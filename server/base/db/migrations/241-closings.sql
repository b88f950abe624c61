-- Access that was taken away, which a restore must not give back. The subject is an account or a record.
create table closings (
  id text primary key,
  kind text not null,
  "subjectId" text not null,
  at text not null
);
create index "closingsBySubject" on closings ("subjectId");
