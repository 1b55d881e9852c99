create table catalog_items (
  like tenant_record including all,
  type text not null check (type in ('product', 'service')),
  name text collate natural_order not null,
  price_minor bigint not null check (price_minor >= 0),
  -- Null when stock is not tracked.
  stock integer check (stock >= 0),
  low_stock_threshold integer not null default 5 check (low_stock_threshold >= 0),
  status text not null check (status in ('draft', 'active', 'archived')),
  low_stock boolean generated always as
    (status = 'active' and coalesce(stock <= low_stock_threshold, false)) stored,
  foreign key (workspace_id) references workspaces
);
create index on catalog_items (workspace_id, name, id) where status <> 'archived';
create index on catalog_items (workspace_id, type, name, id) where status <> 'archived';
create index on catalog_items (workspace_id, status, name, id);
create index on catalog_items (workspace_id, name, id) where low_stock;
create index catalog_items_search on catalog_items
  using gin (workspace_id, searchable(name) gin_trgm_ops);
call keep_history('catalog_items');

create table promotions (
  like tenant_record including all,
  name text not null,
  kind text not null check (kind in ('percent', 'amount')),
  value bigint not null check (value > 0),
  -- The currency lock detects stored money by the `_minor` suffix.
  amount_minor bigint generated always as (case when kind = 'amount' then value end) stored,
  starts_at timestamptz not null,
  -- Inclusive.
  ends_at timestamptz not null,
  archived boolean not null default false,
  check (kind = 'amount' or value <= 100),
  check (starts_at <= ends_at),
  foreign key (workspace_id) references workspaces
);
create index on promotions (workspace_id, archived, ends_at, id);
call keep_history('promotions');
