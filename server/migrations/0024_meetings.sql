create table office_terms (
  like tenant_record including all,
  person_id uuid not null,
  title text not null,
  starts_on date not null,
  ends_on date,
  signs_minutes boolean not null default true,
  constraint office_term_ends_after_start check (ends_on >= starts_on),
  foreign key (workspace_id, person_id) references people
);
create index on office_terms (workspace_id, ends_on, id);
create index on office_terms (workspace_id, starts_on);
create index on office_terms (workspace_id, person_id);
call keep_history('office_terms');

create table meetings (
  like tenant_record including all,
  title text not null,
  kind text not null check (kind in ('general', 'committee')),
  starts_at timestamptz not null,
  venue text,
  quorum integer check (quorum > 0),
  agenda jsonb not null default '[]',
  notes text,
  resolutions jsonb not null default '[]',
  minutes_published boolean not null default false,
  archived boolean not null default false,
  foreign key (workspace_id) references workspaces
);
create index on meetings (workspace_id, archived, starts_at, id);
create index meetings_search on meetings
  using gin (workspace_id, searchable(title, venue) gin_trgm_ops);
call keep_history('meetings');

create table meeting_attendees (
  like tenant_record including all,
  meeting_id uuid not null,
  person_id uuid not null,
  unique (workspace_id, meeting_id, person_id),
  foreign key (workspace_id, meeting_id) references meetings,
  foreign key (workspace_id, person_id) references people
);
call keep_history('meeting_attendees');

-- Deleting a drafted document removes its link, which unlocks the meeting.
create table minutes_documents (
  like tenant_record including all,
  meeting_id uuid not null,
  document_id uuid not null,
  unique (workspace_id, meeting_id),
  unique (workspace_id, document_id),
  foreign key (workspace_id, meeting_id) references meetings,
  foreign key (workspace_id, document_id) references documents on delete cascade
);
call keep_history('minutes_documents');

alter table polls
  add meeting_id uuid,
  add foreign key (workspace_id, meeting_id) references meetings;
create index on polls (workspace_id, meeting_id, closes_at, id)
  where meeting_id is not null;
