-- A summary of each person's messages, maintained in the transaction that sends or reads one.
create table threads (
  workspace_id uuid not null,
  person_id uuid not null,
  last_message_at timestamptz not null,
  last_sender text not null,
  preview text not null,
  office_unread_count integer not null default 0 check (office_unread_count >= 0),
  person_unread_count integer not null default 0 check (person_unread_count >= 0),
  primary key (workspace_id, person_id),
  foreign key (workspace_id, person_id) references people
);
create index on threads (workspace_id, last_message_at, person_id);
create index on threads (workspace_id, last_message_at, person_id)
  where office_unread_count > 0;

create table messages (
  like tenant_record including all,
  person_id uuid not null,
  sender text not null check (sender in ('office', 'person')),
  author_id uuid not null references users,
  text text not null,
  foreign key (workspace_id, person_id) references threads
);
create index on messages (workspace_id, person_id, id);
call keep_history('messages');
