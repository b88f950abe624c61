-- Up to 0.2.0 a video was stored as it was sent, with the place where it was filmed.
alter table files add column "awaitsCleaning" boolean not null default false;
update files set "awaitsCleaning" = true where kind = 'video';
create index "filesToClean" on files (id) where "awaitsCleaning";
