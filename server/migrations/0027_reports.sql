create index on points_entries (workspace_id, created_at) include (kind, balance_delta);

-- The date range of a mailed statement, which is rendered when the mail is sent.
create table statement_mailings (
  like tenant_record including all,
  -- A unit or a person.
  debtor_id uuid not null,
  starts_on date,
  ends_on date not null,
  recipients text[] not null,
  check (starts_on <= ends_on),
  foreign key (workspace_id) references workspaces
);
call keep_history('statement_mailings');
