-- A therapist's own exercises. SQLite cannot make a column optional, so the table is made anew.
create table "ownExercises" (
  id text primary key,
  "therapistId" text not null references accounts,
  "foldedName" text not null,
  name text not null,
  -- False while it is only remembered from a plan, whose words may be for that patient.
  "isSaved" boolean not null default false,
  region text,
  "isSided" boolean not null default true,
  equipment text,
  sets integer,
  reps integer,
  "holdSec" integer,
  minutes integer,
  instructions text,
  "photoUrl" text,
  "videoUrl" text,
  uses integer not null
);
insert into "ownExercises"
  (id, "therapistId", "foldedName", name, sets, reps, "holdSec", instructions, "videoUrl", uses)
select id, "therapistId", "foldedName", name, sets, reps, "holdSec", instructions, "videoUrl", uses
from exercises;
drop table exercises;
alter table "ownExercises" rename to exercises;
create unique index "exercisesOfTherapist" on exercises ("therapistId", "foldedName");
create index "exercisesByPhoto" on exercises ("photoUrl") where "photoUrl" is not null;
