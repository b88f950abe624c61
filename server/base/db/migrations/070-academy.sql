create table courses (
  id text primary key,
  "expertId" text not null references experts,
  field text not null,
  title text not null,
  summary text not null,
  -- [{title, videoUrl, seconds}]
  lessons json not null,
  "publishedAt" text not null
);

create index "coursesByDate" on courses ("publishedAt", id);
create index "coursesByField" on courses (field, "publishedAt", id);
create index "coursesByExpert" on courses ("expertId", "publishedAt", id);

-- The uploaded videos that a published course opens to therapists.
create table "courseVideos" (
  url text not null,
  "courseId" text not null references courses on delete cascade,
  primary key (url, "courseId")
);

create index "courseVideosByCourse" on "courseVideos" ("courseId");

create table "courseProgress" (
  "therapistId" text not null references accounts,
  "courseId" text not null references courses on delete cascade,
  -- The lesson played last.
  "lessonIndex" integer not null,
  -- Seconds played, by lesson index.
  positions json not null,
  primary key ("therapistId", "courseId")
);

create index "courseProgressByCourse" on "courseProgress" ("courseId");

create table "expertFollows" (
  "therapistId" text not null references accounts,
  "expertId" text not null references experts,
  "followedAt" text not null,
  primary key ("therapistId", "expertId")
);
