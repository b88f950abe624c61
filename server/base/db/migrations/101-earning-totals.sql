-- The sums of "earnings", kept as each one is recorded.
create table "earningTotals" (
  "therapistId" text not null references accounts,
  month text not null,
  source text not null,
  total bigint not null,
  count integer not null,
  primary key ("therapistId", month, source)
);

insert into "earningTotals"
select "therapistId", month, source, sum(amount), count(*)
from earnings
group by 1, 2, 3;
