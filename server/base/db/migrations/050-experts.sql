create table experts (
  id text primary key,
  name text not null,
  -- The name without case or accents, for sorting and search.
  "foldedName" text not null,
  title text not null,
  bio text not null,
  "createdAt" text not null
);

create index "expertsByName" on experts ("foldedName", id);
