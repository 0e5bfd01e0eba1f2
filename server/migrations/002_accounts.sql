-- Up Migration

create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null default 'traveler' check (role in ('traveler', 'staff', 'curator')),
  display_name text not null check (display_name <> ''),
  -- Where mail goes. Who may sign in with an address is in sign_in_methods.
  email text,
  country text check (country ~ '^[A-Z]{2}$'),
  phone text,
  preferred_language text not null default 'en',
  place_id uuid references places,
  created_at timestamptz not null,
  constraint users_only_staff_have_a_place check ((role = 'staff') = (place_id is not null))
);
create index on users (place_id) where place_id is not null;
create index on users (role) where role <> 'traveler';

create table sign_in_methods (
  provider text not null check (provider in ('email', 'kakao', 'naver', 'apple')),
  -- The e-mail address, or the provider's id for the person.
  subject text not null,
  user_id uuid not null references users on delete cascade,
  password_hash text,
  -- An address that the provider vouches for. It gets mail, but never signs in.
  reported_email text,
  -- Encrypted. Kept only to revoke the link when the method goes.
  revocation_secret text,
  primary key (provider, subject),
  unique (user_id, provider)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  signed_in_at timestamptz not null,
  expires_at timestamptz not null,
  last_used_refresh_hash bytea
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table access_tokens (
  hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  expires_at timestamptz not null
);
create index on access_tokens (session_id);

create table refresh_tokens (
  hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  parent_hash bytea
);
create index on refresh_tokens (session_id);

-- Tells every server to check a person's open sockets again.
create function announce_access_change() returns trigger language plpgsql as $$
begin
  perform pg_notify('access_changed', to_jsonb(old) ->> tg_argv[0]);
  return null;
end $$;

create trigger announce_access_change after delete on sessions
  for each row execute function announce_access_change('user_id');
create trigger announce_access_change after update of role, place_id on users
  for each row execute function announce_access_change('id');

create table rate_limits (
  -- An HMAC, so that no address is stored.
  key bytea primary key,
  spent integer not null,
  resets_at timestamptz not null
);
