alter table plans add column phases json not null default '[]';
-- The published plan that this one changes, as one course of treatment.
alter table plans add column continues text;
-- The published plan that a draft was copied from, by which the app finds it again.
alter table plans add column "copyOf" text;
alter table "planTemplates" add column phases json not null default '[]';

-- Every field of an item that no query needs.
alter table "planItems" add column details json not null default '{}';
alter table "planItems" add column lineage text not null default '';
alter table "planItems" add column "photoUrl" text;
create index "planItemsByPhoto" on "planItems" ("photoUrl") where "photoUrl" is not null;
