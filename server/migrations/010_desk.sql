-- Up Migration

-- A day's visits, whatever became of them.
create index on bookings (place_id, confirmed_start, seq) where confirmed_start is not null;

-- The inbox's Past.
create index on bookings (place_id, updated_at, seq) where status in ('canceled', 'completed');
