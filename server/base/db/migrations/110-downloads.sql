-- How far each device has been served. A cursor beyond it shows that the database went back in time.
create table downloads (
  "deviceId" text primary key references devices on delete cascade,
  id text not null,
  sequence integer not null
);

-- Checksums of the long records that each device was last sent, from which the next difference is made.
create table outlines (
  "deviceId" text not null references devices on delete cascade,
  kind text not null,
  id text not null,
  pieces text not null,
  primary key ("deviceId", kind, id)
);

delete from installation where name = 'epoch';
