-- Invariant: coalesce(catalog_items.stock, 0) is the sum of the item's `quantity`.
create table stock_movements (
  like tenant_record including all,
  item_id uuid not null,
  kind text not null check (kind in ('adjustment', 'sale', 'return')),
  quantity integer not null check (quantity <> 0),
  order_id uuid,
  created_by uuid references users,
  check ((kind = 'adjustment') = (order_id is null)),
  foreign key (workspace_id, item_id) references catalog_items,
  foreign key (workspace_id, order_id) references orders
);
create index on stock_movements (workspace_id, item_id, id);
create unique index on stock_movements (workspace_id, order_id, kind, item_id)
  where order_id is not null;
call keep_append_only('stock_movements');

create table points_entries (
  like tenant_record including all,
  person_id uuid not null,
  kind text not null check (kind in
    ('earned', 'refunded', 'spent', 'returned', 'adjusted', 'anniversary', 'opening')),
  balance_delta bigint not null check (balance_delta <> 0),
  -- Spending, and undoing it, changes the balance only, so it never changes a tier.
  points_delta bigint generated always as
    (case when kind in ('spent', 'returned') then 0 else balance_delta end) stored,
  order_id uuid,
  voucher_issue_id uuid,
  anniversary_year integer,
  reason text,
  created_by uuid references users,
  foreign key (workspace_id, person_id) references people,
  foreign key (workspace_id, order_id) references orders,
  foreign key (workspace_id, voucher_issue_id) references voucher_issues
);
create index on points_entries (workspace_id, person_id, id);
create unique index on points_entries (workspace_id, order_id, kind) where order_id is not null;
create unique index on points_entries (workspace_id, person_id, anniversary_year)
  where kind = 'anniversary';
create unique index on points_entries (workspace_id, person_id) where kind = 'opening';
call keep_history('points_entries');
call keep_append_only('points_entries');

-- The sums of each person's entries. They are kept out of `people` so that a
-- sale does not change the person's version.
create table points_accounts (
  workspace_id uuid not null,
  person_id uuid not null,
  points bigint not null default 0,
  balance bigint not null default 0,
  primary key (workspace_id, person_id),
  constraint points_are_safe_integers check (points <= 9007199254740991),
  foreign key (workspace_id, person_id) references people
);
create index on points_accounts (workspace_id, points);

-- The last day that the anniversary job processed for each workspace.
create table anniversary_checkpoints (
  workspace_id uuid primary key references workspaces,
  processed_on date not null
);
