create index "filesByOwner" on files ("ownerId");
