-- The strings of a record at any depth, except ids, hashes and timestamps.
create function extract_text(record json) returns text
language plpgsql immutable strict parallel safe as $$
begin
  return (
    select string_agg(value #>> '{}', ' ')
    from jsonb_path_query(record::jsonb, 'strict $.** ? (@.type() == "string")') value
    where value #>> '{}' !~ '^([0-9a-f-]{36,}|\d{4}-\d\d-\d\dT[0-9:.+Z]+)$');
end $$;

create table audit_entries (
  workspace_id uuid not null,
  id bigint generated always as identity,
  actor_id uuid default nullif(current_setting('hallkeep.user_id', true), '')::uuid,
  action text not null,
  entity text not null,
  entity_id uuid,
  before json,
  after json,
  at timestamptz not null default write_time(),
  device_id text default nullif(current_setting('hallkeep.device_id', true), ''),
  ip text default nullif(current_setting('hallkeep.ip', true), ''),
  -- Invoices and payments are most of the log, so only their references and reasons are indexed.
  search_text text generated always as (case
    when (entity, action) = ('invoices', 'create') then null
    when (entity, action) = ('invoices', 'update') then nullif(searchable(after ->> 'void_reason'), '')
    when (entity, action) = ('payments', 'create')
      then nullif(searchable(after ->> 'reference', after ->> 'reversal_reason'), '')
    else coalesce(after ->> 'search_text', searchable(extract_text(coalesce(after, before))))
    end) stored,
  primary key (workspace_id, id)
);
create index on audit_entries (workspace_id, at, id);
create index on audit_entries (workspace_id, entity, at, id);
create index on audit_entries (workspace_id, actor_id, at, id);
create index on audit_entries (workspace_id, entity_id);
create index on audit_entries (workspace_id, action, at, id)
  where action not in ('create', 'update');
create index audit_entries_search on audit_entries
  using gin (workspace_id, search_text gin_trgm_ops) where search_text is not null;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create procedure keep_append_only(target regclass) language plpgsql as $$
begin
  execute format(
    'create trigger append_only before update or delete or truncate on %s
     for each statement execute function refuse_change()', target);
end $$;

call keep_append_only('audit_entries');

create function write_audit_entries() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into audit_entries (workspace_id, action, entity, entity_id, after)
    select n.workspace_id, 'create', tg_table_name, n.id, to_json(n)
    from new_rows n;
  elsif tg_op = 'DELETE' then
    insert into audit_entries (workspace_id, action, entity, entity_id, before)
    select o.workspace_id, 'delete', tg_table_name, o.id, to_json(o)
    from old_rows o;
  else
    -- Grouped, not joined: this plan is cached, and a join planned for one
    -- row would take quadratic time on a later update of thousands.
    insert into audit_entries (workspace_id, action, entity, entity_id, before, after)
    select workspace_id, 'update', tg_table_name, id, max(before)::json, max(after)::json
    from (
      select o.workspace_id, o.id, to_json(o)::text as before, null as after from old_rows o
      union all
      select n.workspace_id, n.id, null, to_json(n)::text from new_rows n
    ) sides
    group by workspace_id, id;
  end if;
  return null;
end $$;

create function raise_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  return new;
end $$;

-- Makes a table versioned and audited, so that no write can forget either.
create procedure keep_history(target regclass) language plpgsql as $$
begin
  execute format(
    'create trigger raise_version before update on %1$s
       for each row execute function raise_version();
     create trigger audit_insert after insert on %1$s
       referencing new table as new_rows
       for each statement execute function write_audit_entries();
     create trigger audit_update after update on %1$s
       referencing old table as old_rows new table as new_rows
       for each statement execute function write_audit_entries();
     create trigger audit_delete after delete on %1$s
       referencing old table as old_rows
       for each statement execute function write_audit_entries()', target);
end $$;
