create table workspaces (
  id uuid primary key default new_id(),
  -- Lets the audit trigger treat this table as it does any other.
  workspace_id uuid generated always as (id) stored,
  version integer not null default 1,
  created_at timestamptz not null default write_time(),
  created_by uuid not null references users,
  name text collate natural_order not null,
  module text not null check (module in ('business', 'property', 'org')),
  currency text not null,
  time_zone text not null,
  address text,
  payment_instructions text
);
call keep_history('workspaces');

create table people (
  like tenant_record including all,
  name text collate natural_order not null,
  email text,
  phone text,
  status text not null default 'active'
    check (status in ('active', 'waiting', 'suspended', 'left')),
  archived boolean not null default false,
  joined_at date not null,
  left_at date,
  search_text text generated always as
    (searchable(name, email, phone, regexp_replace(phone, '\D', '', 'g'))) stored,
  foreign key (workspace_id) references workspaces
);
create index on people (workspace_id, name, id);
create index on people (workspace_id, name, id) where archived;
create index on people (workspace_id, status, name, id) where not archived;
create index on people (workspace_id, joined_at);
create index on people (workspace_id, joined_at) where not archived and status = 'active';
create index on people (workspace_id, left_at) where left_at is not null;
create index on people (workspace_id, name, id) where left_at is not null;
create index people_search on people using gin (workspace_id, search_text gin_trgm_ops);
call keep_history('people');

create table memberships (
  like tenant_record including all,
  user_id uuid not null references users,
  role text not null
    check (role in ('owner', 'manager', 'staff', 'guard', 'committee', 'member')),
  status text not null
    check (status in ('invited', 'applied', 'active', 'suspended', 'left')),
  -- Whether the holder has turned up. Until then the office is not told their name.
  accepted boolean not null default false,
  needs_approval boolean not null default false,
  person_id uuid,
  unique (workspace_id, user_id),
  constraint one_membership_per_person unique (workspace_id, person_id),
  foreign key (workspace_id) references workspaces,
  foreign key (workspace_id, person_id) references people
);
create index on memberships (user_id);
create index on memberships (workspace_id, role);
create index on memberships (workspace_id) where role <> 'member';
create index on memberships (workspace_id, status) where status <> 'active';
call keep_history('memberships');
