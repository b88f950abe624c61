-- The indexes of the lessons that were once played to their end.
alter table "courseProgress" add column watched json not null default '[]';
-- When each position was reached, by lesson index.
alter table "courseProgress" add column "playedAt" json not null default '{}';
