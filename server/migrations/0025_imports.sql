create table imports (
  like tenant_record including all,
  kind text not null
    check (kind in ('units', 'people', 'catalog-items', 'invoices', 'bank-statement')),
  name text not null,
  status text not null default 'preview' check (status in ('preview', 'committed')),
  file_id uuid,
  -- The user's choices. Null means that the file determines the value.
  sheet_name text,
  column_keys text[],
  date_order text check (date_order in ('dayFirst', 'monthFirst')),
  decimal_mark text check (decimal_mark in ('point', 'comma')),
  constraint file_is_kept_until_commit check ((status = 'preview') = (file_id is not null)),
  foreign key (workspace_id) references workspaces,
  foreign key (workspace_id, file_id) references files
);
create index on imports (workspace_id, kind, id);
create index on imports (workspace_id, file_id) where file_id is not null;
call keep_history('imports');

create table import_previews (
  workspace_id uuid not null,
  import_id uuid not null,
  preview jsonb not null,
  -- Written outside the commit's transaction, so that clients can read it meanwhile.
  progress real not null default 0,
  primary key (workspace_id, import_id),
  foreign key (workspace_id, import_id) references imports on delete cascade
);

create table import_problems (
  workspace_id uuid not null,
  import_id uuid not null,
  outcome text not null check (outcome in ('error', 'skip')),
  "row" integer not null,
  message text not null,
  search_text text generated always as (searchable("row"::text, message)) stored,
  primary key (workspace_id, import_id, outcome, "row"),
  foreign key (workspace_id, import_id) references import_previews on delete cascade
);
