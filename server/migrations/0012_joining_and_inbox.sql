create table join_codes (
  like tenant_record including all,
  code text not null unique,
  unique (workspace_id),
  foreign key (workspace_id) references workspaces
);
call keep_history('join_codes');

-- The session that saved the push token. Pushes stop when it ends.
alter table users add push_session_id uuid references sessions on delete set null;
create index on users (push_session_id) where push_session_id is not null;
create index on users using hash (push_token) where push_token is not null;

create index alerts_search on alerts using gin (user_id, searchable(title, body) gin_trgm_ops);
