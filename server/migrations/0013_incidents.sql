create table incidents (
  like tenant_record including all,
  number integer not null,
  title text not null,
  description text not null,
  status text not null default 'open'
    check (status in ('open', 'assigned', 'in_progress', 'resolved', 'closed')),
  reporter_id uuid not null references users,
  assignee_id uuid,
  person_id uuid,
  unit_id uuid,
  location jsonb,
  resolved_at timestamptz,
  search_text text generated always as (searchable(title, description, '#' || number::text)) stored,
  unique (workspace_id, number),
  check ((status = 'open') = (assignee_id is null)),
  check ((status in ('resolved', 'closed')) = (resolved_at is not null)),
  foreign key (workspace_id) references workspaces,
  foreign key (workspace_id, assignee_id) references memberships (workspace_id, user_id),
  foreign key (workspace_id, person_id) references people,
  foreign key (workspace_id, unit_id) references units
);
create index on incidents (workspace_id, number) where resolved_at is null;
create index on incidents (workspace_id, status, number);
create index on incidents (workspace_id, assignee_id, number);
create index on incidents (workspace_id, person_id, number);
create index on incidents (workspace_id, unit_id, number);
create index on incidents (workspace_id, created_at) include (person_id);
create index incidents_search on incidents using gin (workspace_id, search_text gin_trgm_ops);
call keep_history('incidents');

create table incident_photos (
  like tenant_record including all,
  incident_id uuid not null,
  file_id uuid not null,
  position integer not null,
  unique (workspace_id, incident_id, position),
  foreign key (workspace_id, incident_id) references incidents,
  foreign key (workspace_id, file_id) references files
);
create index on incident_photos (workspace_id, file_id);
call keep_history('incident_photos');

create table incident_comments (
  like tenant_record including all,
  incident_id uuid not null,
  by_user_id uuid not null references users,
  text text not null,
  visible_to_resident boolean not null default false,
  foreign key (workspace_id, incident_id) references incidents
);
create index on incident_comments (workspace_id, incident_id, id);
call keep_history('incident_comments');
