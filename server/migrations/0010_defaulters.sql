create table reminders (
  like tenant_record including all,
  invoice_id uuid not null,
  -- Shared by the reminders that are combined into one mail.
  mailing_id uuid not null,
  recipients text[] not null,
  foreign key (workspace_id, invoice_id) references invoices
);
create index on reminders (workspace_id, mailing_id);
create index on reminders (workspace_id, invoice_id, created_at);
call keep_history('reminders');

create table follow_ups (
  like tenant_record including all,
  invoice_id uuid not null,
  note text not null,
  by_user_id uuid not null references users,
  foreign key (workspace_id, invoice_id) references invoices
);
create index on follow_ups (workspace_id, invoice_id, id);
call keep_history('follow_ups');
