alter table activities add column organiser text not null default '';

alter table activities add column contact text not null default '';

alter table activities add column cost text not null default '';

alter table activities add column objectives text not null default '';

alter table activities add column "accreditationNo" text not null default '';

alter table "activitySignups" add column note text not null default '';

-- The time of the last reminder that the therapist has seen.
alter table "activitySignups" add column "reminderSeen" text;

-- Who was marked present. A later change of credentials does not reach the certificate.
alter table "activitySignups" add column "certifiedName" text;

alter table "activitySignups" add column "certifiedLicenceNo" text;

update "activitySignups" set
  "certifiedName" = (select name from accounts where accounts.id = "therapistId"),
  "certifiedLicenceNo" = (select "licenceNo" from accounts where accounts.id = "therapistId")
where attended;

-- Who has ever left an activity, and may still have it in a calendar.
create table "activityWithdrawals" (
  "therapistId" text not null references accounts on delete cascade,
  "activityId" text not null references activities on delete cascade,
  primary key ("therapistId", "activityId")
);

-- An activity that is new to a therapist. The row is deleted once they have seen it.
create table "newActivities" (
  "therapistId" text not null references accounts on delete cascade,
  "activityId" text not null references activities on delete cascade,
  -- When to tell them by SMS or mail. Null once that is settled.
  "noticeDueAt" text,
  primary key ("therapistId", "activityId")
);

create index "newActivitiesByActivity" on "newActivities" ("activityId");

create index "newActivitiesByDue" on "newActivities" ("noticeDueAt");
