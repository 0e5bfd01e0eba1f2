-- Up Migration

create table photos (
  url text primary key,
  uploader_id uuid references users on delete set null,
  -- How many places and reviews show it.
  uses integer not null default 0,
  -- How long a new upload waits to be attached. Null once it has been.
  held_until timestamptz
);
create index on photos (uploader_id);
create index on photos (held_until) where uses = 0;

-- Counting here lets the sweep find unused photos without reading any review.
create function count_photo_uses() returns trigger language plpgsql as $$
declare
  added text[] := array(select unnest(new.photos) except select unnest(old.photos));
  removed text[] := array(select unnest(old.photos) except select unnest(new.photos));
begin
  if added <> '{}' then
    update photos set uses = uses + 1, held_until = null where url = any(added);
  end if;
  if removed <> '{}' then
    update photos set uses = uses - 1 where url = any(removed);
  end if;
  return null;
end $$;

create trigger count_photo_uses after insert or delete or update of photos on places
  for each row execute function count_photo_uses();
create trigger count_photo_uses after insert or delete or update of photos on reviews
  for each row execute function count_photo_uses();
