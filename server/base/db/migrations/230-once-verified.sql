-- It outlasts a new review. Only a verified therapist can publish or invite.
alter table accounts add column "wasVerified" boolean not null default false;
update accounts set "wasVerified" = true
where status = 'verified'
  or id in (select "therapistId" from plans where "publishedAt" is not null)
  or id in (select "therapistId" from patients where "linkedAt" is not null);
