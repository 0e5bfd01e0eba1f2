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
create index on feedback (handled, seq);
create index on feedback (user_id);
