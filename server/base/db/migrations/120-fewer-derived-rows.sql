drop table "searchSections";
drop table "earningTotals";
alter table patients drop column revision;
