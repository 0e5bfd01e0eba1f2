-- Up Migration

create table saved_places (
  user_id uuid not null references users on delete cascade,
  place_id uuid not null references places on delete cascade,
  seq bigint generated always as identity,
  primary key (user_id, place_id)
);
