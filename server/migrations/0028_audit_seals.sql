-- A seal covers every entry of its workspace whose id is above the previous
-- seal's last_entry_id and at most its own.
create table audit_seals (
  workspace_id uuid not null,
  number integer not null,
  last_entry_id bigint not null,
  -- The highest entry id that had been allocated, in any workspace, at sealed_at.
  allocated_id bigint not null,
  -- The entry count of this seal and all earlier ones.
  total_entries bigint not null,
  sealed_at timestamptz(3) not null,
  -- HMAC of the other columns and the previous seal's mac, keyed from APP_SECRET.
  mac bytea not null,
  -- The entries' SHA-256 hashes, concatenated in id order.
  entry_hashes bytea not null,
  primary key (workspace_id, number)
);
-- Hashes do not compress.
alter table audit_seals alter entry_hashes set storage external;
create index audit_seals_by_code on audit_seals (substring(mac for 10));
call keep_append_only('audit_seals');

-- Finds new entries across workspaces. The expression keeps the planner from
-- choosing this index for a query about one workspace.
create index audit_entries_by_id on audit_entries ((id + 0));

-- One row: the state that a sealing pass leaves for the next.
create table audit_seal_cursor (
  is_singleton boolean primary key default true check (is_singleton),
  -- Every entry up to this id is sealed.
  sealed_id bigint not null default 0,
  allocated_id bigint not null default 0,
  -- For each transaction that was writing entries, an id below all of its entries.
  writer_floors jsonb not null default '{}'
);
insert into audit_seal_cursor default values;
