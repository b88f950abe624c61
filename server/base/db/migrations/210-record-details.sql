alter table patients add column "hospitalNumber" text;
alter table patients add column referrer text;
alter table patients add column "contactName" text;
alter table patients add column "contactPhone" text;
alter table patients add column deceased boolean not null default false;

update patients set deceased = true
where lower("dischargeReason") like 'deceased%' or lower("dischargeReason") like 'died%';
