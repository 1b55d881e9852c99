create table billing_runs (
  like tenant_record including all,
  kind text not null check (kind in ('units', 'fee_schedule', 'late_charges')),
  period text not null,
  fee_type text not null,
  issued_on date not null,
  due_date date not null,
  amount_minor bigint,
  -- A decimal string in major units, kept exactly as it was sent.
  rate_per_sqm text,
  percent numeric(5, 2),
  fee_schedule_id uuid,
  automatic boolean not null,
  created integer not null,
  skipped integer not null,
  unbillable text[] not null,
  -- Decremented whenever one of the run's invoices is voided.
  total_minor bigint not null check (total_minor >= 0),
  void_reason text,
  check (num_nonnulls(amount_minor, rate_per_sqm, percent) = 1),
  unique (workspace_id, issued_on, id),
  foreign key (workspace_id) references workspaces,
  foreign key (workspace_id, fee_schedule_id) references fee_schedules
);
create index on billing_runs (workspace_id, fee_schedule_id, id)
  where fee_schedule_id is not null;
call keep_history('billing_runs');

create table invoices (
  like tenant_record including all,
  number bigint not null,
  -- `number` reversed within its batch. Descending order lists the newest batch
  -- first, and the invoices of a batch in ascending order.
  sort_key bigint not null,
  unit_id uuid,
  person_id uuid,
  debtor_id uuid not null generated always as (coalesce(unit_id, person_id)) stored,
  period text not null,
  fee_type text not null,
  amount_minor bigint not null check (amount_minor > 0),
  paid_minor bigint not null default 0,
  status text not null generated always as (case
    when voided_at is not null then 'void'
    when paid_minor = 0 then 'unpaid'
    when paid_minor < amount_minor then 'partial'
    else 'paid' end) stored,
  issued_on date not null,
  due_date date not null,
  billing_run_id uuid,
  fee_schedule_id uuid,
  overdue_invoice_id uuid,
  voided_at timestamptz,
  void_reason text,
  constraint one_debtor_per_invoice check (num_nonnulls(unit_id, person_id) = 1),
  constraint no_overpayment check (paid_minor between 0 and amount_minor),
  constraint void_invoice_is_unpaid check (voided_at is null or paid_minor = 0),
  unique (workspace_id, number),
  foreign key (workspace_id, unit_id) references units,
  foreign key (workspace_id, person_id) references people,
  foreign key (workspace_id, issued_on, billing_run_id)
    references billing_runs (workspace_id, issued_on, id),
  foreign key (workspace_id, fee_schedule_id) references fee_schedules,
  foreign key (workspace_id, overdue_invoice_id) references invoices
);
create index on invoices (workspace_id, sort_key);
create index on invoices (workspace_id, status, sort_key);
create index on invoices (workspace_id, issued_on, sort_key) include (amount_minor, status);
create index on invoices (workspace_id, issued_on) where billing_run_id is null;
create index on invoices (workspace_id, debtor_id, period);
create index open_invoices on invoices (workspace_id, due_date, number)
  include (amount_minor, paid_minor) where status in ('unpaid', 'partial');
create unique index one_run_invoice_per_unit
  on invoices (workspace_id, period, unit_id, folded(fee_type))
  where unit_id is not null and billing_run_id is not null
    and overdue_invoice_id is null and status <> 'void';
create unique index one_fee_invoice_per_person
  on invoices (workspace_id, fee_schedule_id, period, person_id)
  where fee_schedule_id is not null and status <> 'void';
create unique index one_late_charge_per_invoice
  on invoices (workspace_id, overdue_invoice_id, period)
  where overdue_invoice_id is not null and status <> 'void';
call keep_history('invoices');

-- An append-only ledger: a reversal is a new row with a negative amount.
create table payments (
  like tenant_record including all,
  number bigint not null,
  invoice_id uuid not null,
  -- Copied from the invoice, so that one index finds a debtor's payments.
  debtor_id uuid not null,
  amount_minor bigint not null check (amount_minor <> 0),
  method text not null check (method in ('cash', 'transfer', 'card', 'other')),
  reference text,
  paid_at timestamptz not null,
  paid_on date not null,
  reversed_payment_id uuid,
  reversal_reason text,
  constraint only_reversals_are_negative
    check ((amount_minor < 0) = (reversed_payment_id is not null)),
  unique (workspace_id, number),
  foreign key (workspace_id, invoice_id) references invoices,
  foreign key (workspace_id, reversed_payment_id) references payments
);
create index on payments (workspace_id, paid_on, number) include (amount_minor);
create index on payments (workspace_id, method, paid_on, number);
create index on payments (workspace_id, debtor_id);
create index on payments (workspace_id, invoice_id);
-- Not partial: the planner ignores the expression statistics of a partial index.
create index on payments (workspace_id, folded(reference));
create unique index one_reversal_per_payment on payments (workspace_id, reversed_payment_id)
  where reversed_payment_id is not null;
call keep_history('payments');
call keep_append_only('payments');
