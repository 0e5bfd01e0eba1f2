-- Up Migration

create table places (
  id uuid primary key default gen_random_uuid(),
  ref text unique,
  name text not null check (name <> ''),
  name_ko text,
  category text not null check (category in ('spa', 'aesthetic', 'bodycare', 'holistic')),
  area text,
  concept text,
  vibe text,
  signature_care text,
  highlights text[] not null default '{}',
  photos text[] not null default '{}',
  address text,
  address_ko text,
  phone text,
  nearest_station text,
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  directions text,
  refund_policy text,
  facts jsonb not null default '{}',
  hours jsonb,
  closed_dates date[] not null default '{}',
  closed_weeks jsonb not null default '[]',
  closed_holidays text[] not null default '{}',
  slot_minutes integer not null default 30 check (slot_minutes in (30, 60)),
  requests_paused boolean not null default false,
  published boolean not null default false,
  rating_avg double precision not null default 0 check (rating_avg between 0 and 5),
  rating_count integer not null default 0 check (rating_count >= 0),
  -- Counts edits, so that two editors cannot overwrite each other unseen.
  version integer not null default 1,
  constraint places_coordinates_paired check ((lat is null) = (lng is null))
);

create table programs (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  place_id uuid not null references places,
  ref text,
  title text not null check (title <> ''),
  title_ko text,
  description text,
  includes text[] not null default '{}',
  duration_min integer check (duration_min > 0),
  price_krw integer check (price_krw >= 0),
  concerns text[] not null default '{}',
  active boolean not null default true,
  version integer not null default 1,
  unique (place_id, ref)
);

-- Tells every server to forget a place. The argument names the column with its id.
create function announce_place_change() returns trigger language plpgsql as $$
begin
  perform pg_notify('place_changed', to_jsonb(coalesce(new, old)) ->> tg_argv[0]);
  return null;
end $$;

create trigger announce_change after insert or update or delete on places
  for each row execute function announce_place_change('id');
create trigger announce_change after insert or update or delete on programs
  for each row execute function announce_place_change('place_id');
