create table files (
  id text primary key,
  "ownerId" text not null references accounts,
  kind text not null,
  "contentType" text not null,
  bytes integer not null,
  "thumbnailBytes" integer,
  "discardedAt" text,
  "createdAt" text not null
);
create index "filesDiscarded" on files ("discardedAt") where "discardedAt" is not null;
