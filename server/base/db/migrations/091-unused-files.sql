-- When to see next whether anything refers to a file. The default is due at once.
alter table files add column "checkAt" text not null default '';
alter table files add column "unusedSince" text;
create index "filesToCheck" on files ("checkAt") where "discardedAt" is null;
