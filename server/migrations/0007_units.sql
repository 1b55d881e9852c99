-- Equivalent to `removeSeparators` in the contract, which the app uses offline.
create function remove_separators(value text) returns text
language sql immutable parallel safe
return translate(value, ' .,''’/_-', '');

create table units (
  like tenant_record including all,
  label text collate natural_order not null,
  area_sqm numeric(9, 2) check (area_sqm > 0),
  archived boolean not null default false,
  search_text text generated always as (searchable(label)) stored,
  gate_search_text text generated always as (searchable(remove_separators(searchable(label)))) stored,
  foreign key (workspace_id) references workspaces
);
create unique index one_unit_per_label on units (workspace_id, folded(label));
create index on units (workspace_id, archived, label, id);
create index units_search on units using gin (workspace_id, search_text gin_trgm_ops);
create index units_gate_search on units using gin (workspace_id, gate_search_text gin_trgm_ops);
call keep_history('units');

create table residencies (
  like tenant_record including all,
  unit_id uuid not null,
  person_id uuid not null,
  relation text not null check (relation in ('owner', 'tenant')),
  starts_on date not null,
  constraint one_residency_per_unit_and_person unique (workspace_id, unit_id, person_id),
  foreign key (workspace_id, unit_id) references units,
  foreign key (workspace_id, person_id) references people
);
create index on residencies (workspace_id, person_id) include (unit_id);
call keep_history('residencies');
