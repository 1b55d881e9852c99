create table facilities (
  like tenant_record including all,
  name text collate natural_order not null,
  slot_minutes integer not null check (slot_minutes > 0),
  capacity integer not null check (capacity > 0),
  open_from time not null,
  -- 00:00 is the midnight that ends the day.
  open_to time not null,
  archived boolean not null default false,
  check (open_to > open_from or open_to = '00:00'),
  foreign key (workspace_id) references workspaces
);
create unique index one_facility_per_name on facilities (workspace_id, folded(name));
create index on facilities (workspace_id, archived, name, id);
call keep_history('facilities');

create table facility_closures (
  like tenant_record including all,
  facility_id uuid not null,
  start timestamptz not null,
  "end" timestamptz not null,
  reason text not null,
  check ("end" > start),
  foreign key (workspace_id, facility_id) references facilities
);
create index on facility_closures (workspace_id, facility_id, "end");
call keep_history('facility_closures');

create table bookings (
  like tenant_record including all,
  facility_id uuid not null,
  person_id uuid not null,
  unit_id uuid,
  start timestamptz not null,
  "end" timestamptz not null,
  status text not null check (status in ('requested', 'confirmed', 'cancelled')),
  -- The longest calendar day. Overlap queries rely on it to bound their scan of `start`.
  check ("end" > start and "end" - start <= interval '26 hours'),
  foreign key (workspace_id, facility_id) references facilities,
  foreign key (workspace_id, person_id) references people,
  foreign key (workspace_id, unit_id) references units
);
create index on bookings (workspace_id, start, id);
create index on bookings (workspace_id, facility_id, start, id);
create index on bookings (workspace_id, status, start, id);
create index on bookings (workspace_id, person_id, start, id);
create index on bookings (workspace_id, unit_id, start, id);
create index on bookings (workspace_id, created_at) include (person_id);
call keep_history('bookings');
