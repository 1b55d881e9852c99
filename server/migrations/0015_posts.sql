create table posts (
  like tenant_record including all,
  kind text not null check (kind in ('wall', 'announcement', 'event')),
  title text not null,
  body text not null,
  event_at timestamptz,
  venue text,
  capacity integer check (capacity > 0),
  reg_deadline timestamptz,
  image_id uuid,
  status text not null default 'draft' check (status in ('draft', 'published')),
  published_at timestamptz,
  archived boolean not null default false,
  mail_audience text not null default 'nobody'
    check (mail_audience in ('nobody', 'everyone', 'units')),
  mail_unit_ids uuid[] not null default '{}',
  check (status = 'draft' or published_at is not null),
  constraint deadline_before_event check (reg_deadline <= event_at),
  foreign key (workspace_id) references workspaces,
  foreign key (workspace_id, image_id) references files
);
create index on posts (workspace_id, archived, coalesce(published_at, created_at), id);
create index on posts (workspace_id, kind, coalesce(published_at, created_at), id)
  where not archived;
create index on posts (workspace_id, coalesce(published_at, created_at), id)
  where status = 'draft';
-- Events without a date sort after all others.
create index on posts (workspace_id, coalesce(event_at, '9999-01-01T00:00:00Z'), id)
  where kind = 'event';
create index on posts (workspace_id, image_id) where image_id is not null;
create index posts_search on posts
  using gin (workspace_id, searchable(title, venue) gin_trgm_ops);
call keep_history('posts');

create table registrations (
  like tenant_record including all,
  post_id uuid not null,
  person_id uuid not null,
  status text not null check (status in ('registered', 'cancelled')),
  attended boolean not null default false,
  registered_at timestamptz not null,
  unique (workspace_id, post_id, person_id),
  constraint attendance_needs_registration check (status = 'registered' or not attended),
  foreign key (workspace_id, post_id) references posts,
  foreign key (workspace_id, person_id) references people
);
create index on registrations (workspace_id, post_id, attended) where status = 'registered';
create index on registrations (workspace_id, person_id, registered_at, id);
create index on registrations (workspace_id, registered_at) include (person_id);
call keep_history('registrations');
