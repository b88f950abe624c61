-- [{reading, acknowledgedAt, note}], for readings that a worse one has followed.
alter table alerts add column "earlierAcknowledgements" json not null default '[]';
