-- Up Migration

-- A day's visits, whatever became of them.
create index on bookings (place_id, confirmed_start, seq) where confirmed_start is not null;
