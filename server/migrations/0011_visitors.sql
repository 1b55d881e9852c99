create table visitors (
  like tenant_record including all,
  unit_id uuid not null,
  name text collate natural_order not null,
  plate text,
  pass_code text not null,
  expected_date date not null,
  walk_in boolean not null default false,
  status text not null default 'expected'
    check (status in ('expected', 'approved', 'rejected', 'checked_out', 'cancelled')),
  decided_by uuid references users,
  decided_at timestamptz,
  checked_out_by uuid references users,
  checked_out_at timestamptz,
  device_time timestamptz,
  received_at timestamptz,
  search_text text generated always as
    (searchable(name, remove_separators(name), remove_separators(plate), pass_code)) stored,
  check ((status = 'expected') = (decided_at is null)),
  check ((status = 'checked_out') = (checked_out_at is not null)),
  foreign key (workspace_id, unit_id) references units
);
create index on visitors (workspace_id, expected_date, id);
create index on visitors (workspace_id, status, expected_date, id);
create index on visitors (workspace_id, unit_id, expected_date, id);
call keep_history('visitors');

create index visitors_search on visitors using gin (workspace_id, search_text gin_trgm_ops);
