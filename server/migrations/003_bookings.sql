-- Up Migration

create table bookings (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  code text not null,
  -- Null once the traveler has deleted their account.
  traveler_id uuid references users,
  place_id uuid not null references places,
  program_id uuid not null references programs,
  replaces_id uuid references bookings,
  options jsonb not null check (jsonb_array_length(options) between 1 and 2),
  first_start timestamptz not null,
  last_start timestamptz not null,
  party_size integer not null check (party_size between 1 and 4),
  note text check (char_length(note) <= 500),
  preferences jsonb not null default '[]',
  status text not null default 'request'
    check (status in ('request', 'confirmed', 'canceled', 'completed')),
  confirmed_start timestamptz,
  decline_reason text,
  suggested_times jsonb not null default '[]',
  cancel_reason text,
  canceled_by text check (canceled_by in ('traveler', 'provider')),
  -- The terms as they stood when the request was made.
  program_title text not null,
  program_title_ko text,
  price_krw integer,
  duration_min integer,
  refund_policy text,
  -- Whether it has changed since the traveler last opened it.
  unseen boolean not null default false,
  answered_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  constraint bookings_confirmed_have_a_start
    check (status in ('request', 'canceled') or confirmed_start is not null)
);

create unique index bookings_no_identical_requests
  on bookings (traveler_id, program_id, party_size, options) where status = 'request';
create unique index bookings_one_change_at_a_time
  on bookings (replaces_id) where status = 'request' and replaces_id is not null;

create index on bookings (replaces_id) where replaces_id is not null;
create index on bookings (traveler_id, seq);
create index on bookings (last_start) where status = 'request';
create index on bookings (place_id, first_start, seq) where status = 'request';
create index on bookings (place_id, confirmed_start, seq) where status = 'confirmed';
create index on bookings (confirmed_start) where status = 'confirmed';
create index on bookings (place_id);
create index on bookings (place_id, answered_at) where answered_at is not null;
create index on bookings (traveler_id) where unseen;

create table booking_events (
  id bigint generated always as identity primary key,
  booking_id uuid not null references bookings,
  kind text not null check (kind in (
    'requested', 'confirmed', 'declined', 'canceled', 'completed',
    'lapsed', 'replaced', 'withdrawn', 'message'
  )),
  side text check (side in ('traveler', 'provider')),
  -- The staff member or curator who acted. The traveler is on the booking.
  actor_id uuid references users on delete set null,
  -- A key from the fixed list of visit messages, never free text.
  message text,
  at timestamptz not null
);
create index on booking_events (booking_id);
create index on booking_events (actor_id) where actor_id is not null;

create table retry_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  fingerprint text not null,
  booking_id uuid not null references bookings,
  primary key (user_id, key)
);

-- Makes a traveler's parallel requests take turns, then counts afresh, so that
-- one statement can hold the limit on open requests.
create function lock_and_count_open_requests(traveler uuid, at timestamptz)
returns integer language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended(traveler::text, 0));
  return (
    select count(*) from bookings
    where traveler_id = traveler and status = 'request' and last_start > at
  );
end $$;
