-- Up Migration

create table feedback (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  category text not null check (category in ('bug', 'idea', 'other')),
  text text not null check (char_length(text) between 1 and 2000),
  handled boolean not null default false,
  created_at timestamptz not null
);
create index on feedback (seq);
create index on feedback (handled, seq);
create index on feedback (user_id);

create index on places (lower(name), id);
create index on programs (lower(title), id);
create index on users (lower(display_name), id) where role = 'staff';

-- Bookings across all places.
create index on bookings (seq);
create index on bookings (code);
create index on bookings (status, seq) where status in ('request', 'confirmed');
create index on bookings using brin (created_at) with (autosummarize = on);

-- Search anywhere within a name or an address. With fast updates, new rows would
-- wait in an unsorted list, and PostgreSQL would shun the index until a vacuum.
create extension if not exists pg_trgm;
create index on users using gin (display_name gin_trgm_ops, email gin_trgm_ops) with (fastupdate = off);
create index on programs using gin (title gin_trgm_ops, title_ko gin_trgm_ops) with (fastupdate = off);
create index on places using gin (
  name gin_trgm_ops, name_ko gin_trgm_ops, area gin_trgm_ops, ref gin_trgm_ops
) with (fastupdate = off);
