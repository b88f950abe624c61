-- How patients reach the therapist, as printed on handouts.
alter table accounts add column "contactLine" text;
