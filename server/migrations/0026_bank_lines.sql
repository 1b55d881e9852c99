create table bank_lines (
  like tenant_record including all,
  import_id uuid not null,
  "row" integer not null,
  -- Identifies the same credit in overlapping statements.
  fingerprint text not null,
  paid_on date not null,
  description text not null,
  amount_minor bigint not null check (amount_minor > 0),
  status text not null check (status in ('matched', 'unmatched', 'recorded', 'duplicate')),
  -- A unit or a person.
  debtor_id uuid,
  -- The invoice that the description names. It is paid first.
  invoice_id uuid,
  reason text,
  keyed_in boolean not null,
  -- The keyed-in payments that the credit matches, or those that recording it created.
  payment_ids uuid[] not null,
  search_text text generated always as (searchable(description)) stored,
  check (debtor_id is not null or status in ('unmatched', 'duplicate')),
  unique (workspace_id, import_id, "row"),
  foreign key (workspace_id, import_id) references imports on delete cascade,
  foreign key (workspace_id, invoice_id) references invoices
);
create index on bank_lines (workspace_id, import_id, status, "row")
  include (amount_minor, keyed_in);
create index on bank_lines (workspace_id, import_id, debtor_id);
create index bank_lines_search on bank_lines using gin (import_id, search_text gin_trgm_ops);
create unique index bank_line_is_recorded_once on bank_lines (workspace_id, paid_on, fingerprint)
  where status = 'recorded';
call keep_history('bank_lines');
