-- The words of a stretch of an ordered list: a therapist's patients with one
-- initial, or a patient's history entries of one kind in one month.
create table "searchSections" (
  "ownerId" text not null,
  series text not null,
  start text not null,
  words text not null,
  primary key ("ownerId", series, start)
);

insert into "searchSections"
select "therapistId", 'patients', substr("sortName", 1, 1), string_agg("searchText", ' ')
from patients
group by 1, 3;

insert into "searchSections"
select "patientId", kind, start, string_agg("searchText", ' ')
from (
  select distinct "patientId", kind, substr(at, 1, 7) as start, "searchText"
  from history
  where "searchText" <> ''
) as entries
group by 1, 2, 3;
