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
  -- Whether a report is waiting for the curator.
  reported boolean not null default false,
  created_at timestamptz not null,
  edited_at timestamptz
);
create index on reviews (place_id, seq) include (rating) where not hidden;
create index on reviews (place_id, seq) where not hidden and photos <> '{}';
create index on reviews (traveler_id, seq);
create index on reviews (reported, seq);
create index on reviews (reported, seq) where hidden;
create index on reviews (place_id, reported, seq);

create trigger announce_change
  after insert or delete or update of rating, text, photos, hidden on reviews
  for each row execute function announce_place_change('place_id');

-- A place's detail shows the name and country of each author.
create function announce_author_change() returns trigger language plpgsql as $$
begin
  perform pg_notify('place_changed', place_id::text) from reviews where traveler_id = new.id;
  return null;
end $$;

create trigger announce_author_change after update of display_name, country on users
  for each row execute function announce_author_change();

-- Visits whose hidden review was deleted, so that the next one starts hidden too.
create table deleted_hidden_reviews (
  booking_id uuid primary key references bookings,
  traveler_id uuid not null references users on delete cascade
);
create index on deleted_hidden_reviews (traveler_id);

create table review_reports (
  review_id uuid not null references reviews on delete cascade,
  reporter_id uuid references users on delete set null,
  reason text not null check (reason in ('abusive', 'private', 'photos', 'spam', 'untrue')),
  dismissed boolean not null default false,
  unique (review_id, reporter_id)
);
create index on review_reports (reporter_id);

create table blocked_authors (
  seq bigint generated always as identity,
  reader_id uuid not null references users on delete cascade,
  author_id uuid not null references users on delete cascade,
  primary key (reader_id, author_id)
);
create index on blocked_authors (author_id);
