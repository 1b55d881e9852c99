create table users (
  -- Random, since an id that held a time would tell whether an address was known.
  id uuid primary key default gen_random_uuid(),
  -- A pseudonym, which is not a valid address, once deleted_at is set.
  email text not null unique,
  display_name text,
  push_token text,
  deleted_at timestamptz,
  search_text text generated always as (searchable(email, display_name)) stored
);
create index users_search on users using gin (search_text gin_trgm_ops);

create table one_time_codes (
  email text not null,
  purpose text not null check (purpose in ('sign_in', 'delete_account')),
  code_hash bytea not null,
  wrong_tries integer not null,
  expires_at timestamptz not null,
  primary key (email, purpose)
);

create table sessions (
  id uuid primary key default new_id(),
  user_id uuid not null references users,
  device_id text,
  device_name text,
  ip text,
  created_at timestamptz not null,
  refreshed_at timestamptz not null
);
create index on sessions (user_id);

create table session_tokens (
  session_id uuid not null references sessions on delete cascade,
  generation integer not null,
  access_hash bytea not null unique,
  refresh_hash bytea not null unique,
  access_expires_at timestamptz not null,
  primary key (session_id, generation)
);
