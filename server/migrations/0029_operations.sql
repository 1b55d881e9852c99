create table job_heartbeats (
  pool_id text primary key,
  recorded_at timestamptz not null default now()
);

-- For pruning.
create index on idempotent_replies (created_at);
create index on session_tokens (access_expires_at);
