-- Up Migration

create table reviews (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  booking_id uuid not null unique references bookings,
  traveler_id uuid not null references users on delete cascade,
  place_id uuid not null references places,
  program_id uuid not null references programs,
  rating integer not null check (rating between 1 and 5),
  text text not null check (char_length(text) between 10 and 1000),
  photos text[] not null default '{}' check (cardinality(photos) <= 5),
  hidden boolean not null default false,
  created_at timestamptz not null,
  edited_at timestamptz
);
create index on reviews (place_id, seq) where not hidden;
create index on reviews (traveler_id, seq);

create trigger announce_change after insert or update or delete on reviews
  for each row execute function announce_place_change('place_id');
