create table fee_schedules (
  like tenant_record including all,
  name text collate natural_order not null,
  amount_minor bigint not null check (amount_minor > 0),
  cycle text not null check (cycle in ('annual', 'monthly', 'once')),
  applies_to_all boolean not null default true,
  auto_bill boolean not null default false,
  days_to_pay integer not null check (days_to_pay >= 0),
  archived boolean not null default false,
  foreign key (workspace_id) references workspaces
);
create index on fee_schedules (workspace_id, archived, name, id);
call keep_history('fee_schedules');

create table fee_assignments (
  like tenant_record including all,
  fee_schedule_id uuid not null,
  person_id uuid not null,
  unique (workspace_id, fee_schedule_id, person_id),
  foreign key (workspace_id, fee_schedule_id) references fee_schedules,
  foreign key (workspace_id, person_id) references people
);
call keep_history('fee_assignments');
