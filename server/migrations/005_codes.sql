-- Up Migration

create table mailed_codes (
  -- An HMAC of the purpose and the address, so a new code replaces the last.
  key bytea primary key,
  id uuid not null unique default gen_random_uuid(),
  -- The encrypted purpose and address, until the mail has gone.
  sealed_request text,
  -- An HMAC of the purpose, the address and the code. Null when none was mailed.
  code_digest bytea,
  tries integer not null default 0,
  expires_at timestamptz not null
);

-- Apple's nonces and notification ids, for as long as their token is valid.
create table spent_tokens (
  digest bytea primary key,
  expires_at timestamptz not null
);
