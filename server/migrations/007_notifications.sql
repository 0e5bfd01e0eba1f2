-- Up Migration

-- A device belongs to a sign-in, so it goes with a sign-out or a deleted account.
create table push_devices (
  token text primary key,
  platform text not null check (platform in ('ios', 'android')),
  session_id uuid not null unique references sessions on delete cascade
);

alter table booking_events add column announced boolean not null default false;

create table sent_reminders (
  booking_id uuid not null references bookings on delete cascade,
  topic text not null,
  primary key (booking_id, topic)
);

-- The job workers that are alive, by the name they lock jobs with.
create table job_workers (
  id text primary key,
  seen_at timestamptz not null
);
