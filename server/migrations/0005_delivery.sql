create table mails (
  workspace_id uuid not null references workspaces,
  id uuid not null default new_id(),
  letter text not null,
  source_id uuid not null,
  recipient text not null,
  status text not null default 'queued'
    check (status in ('queued', 'held', 'failing', 'sent', 'dropped')),
  failure_count integer not null default 0,
  last_error text,
  created_at timestamptz not null default write_time(),
  sent_at timestamptz,
  primary key (workspace_id, id)
);
create index on mails (workspace_id, source_id);
create index on mails (workspace_id, id) where status in ('queued', 'held', 'failing');

create table alerts (
  workspace_id uuid not null,
  id uuid not null default new_id(),
  user_id uuid not null,
  kind text not null,
  entity_id uuid not null,
  title text not null,
  body text not null,
  read boolean not null default false,
  at timestamptz not null default write_time(),
  primary key (workspace_id, id)
);
create index on alerts (user_id, at, id);
create index on alerts (user_id) where not read;
