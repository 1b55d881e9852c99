create table files (
  like tenant_record including all,
  name text not null,
  media_type text not null,
  size integer not null,
  sha256 text not null,
  uploaded_by uuid references users,
  foreign key (workspace_id) references workspaces
);
call keep_history('files');

create table file_chunks (
  workspace_id uuid not null,
  file_id uuid not null,
  position integer not null,
  bytes bytea not null,
  primary key (workspace_id, file_id, position),
  foreign key (workspace_id, file_id) references files on delete cascade
);
-- Images and PDFs are compressed already.
alter table file_chunks alter bytes set storage external;
