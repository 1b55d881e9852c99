create table orders (
  like tenant_record including all,
  number bigint not null,
  person_id uuid,
  status text not null
    check (status in ('placed', 'accepted', 'ready', 'completed', 'cancelled')),
  -- [{itemId, name, qty, priceMinor}], copied from the catalogue at placement.
  lines jsonb not null,
  note text,
  subtotal_minor bigint not null,
  promotion_name text,
  promotion_discount_minor bigint not null check (promotion_discount_minor >= 0),
  voucher_issue_id uuid,
  voucher_code text,
  voucher_discount_minor bigint not null check (voucher_discount_minor >= 0),
  total_minor bigint not null check (total_minor >= 0),
  payment_method text check (payment_method in ('cash', 'transfer', 'card', 'other')),
  points_earned bigint not null default 0 check (points_earned >= 0),
  completed_at timestamptz,
  cancelled_at timestamptz,
  refund_reason text,
  -- The workspace's days on which the sale and its refund count.
  completed_on date,
  refunded_on date,
  unique (workspace_id, number),
  check (total_minor = subtotal_minor - promotion_discount_minor - voucher_discount_minor),
  check ((completed_on is not null) = (status = 'completed' or refunded_on is not null)),
  check (refunded_on is null or status = 'cancelled'),
  foreign key (workspace_id) references workspaces,
  foreign key (workspace_id, person_id) references people,
  foreign key (workspace_id, voucher_issue_id) references voucher_issues
);
create index on orders (workspace_id, status, number);
create index on orders (workspace_id, number) where status in ('placed', 'accepted', 'ready');
create index on orders (workspace_id, person_id, number) where person_id is not null;
create index on orders (workspace_id, created_at) include (person_id) where person_id is not null;
create index on orders (workspace_id, completed_on, number) include (total_minor)
  where completed_on is not null;
create index on orders (workspace_id, refunded_on) where refunded_on is not null;
create unique index one_order_per_voucher_issue on orders (workspace_id, voucher_issue_id)
  where voucher_issue_id is not null and status <> 'cancelled';
call keep_history('orders');
