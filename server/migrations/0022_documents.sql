create table documents (
  like tenant_record including all,
  title text not null,
  status text not null default 'drafted'
    check (status in ('drafted', 'pending', 'signed', 'completed', 'cancelled')),
  file_id uuid not null,
  file_hash text not null,
  page_aspect_ratios real[] not null,
  fields jsonb not null default '[]',
  sent_by uuid references users,
  sent_at timestamptz,
  hash_mismatch boolean not null default false,
  cancel_reason text,
  completed_file_id uuid,
  completed_hash text,
  completed_at timestamptz,
  check ((status = 'completed') = (completed_file_id is not null)),
  foreign key (workspace_id) references workspaces,
  foreign key (workspace_id, file_id) references files,
  foreign key (workspace_id, completed_file_id) references files
);
create index on documents (workspace_id, created_at, id);
create index on documents (workspace_id, status, created_at, id);
create index on documents (workspace_id, created_at, id)
  where status in ('pending', 'signed');
create index on documents (workspace_id, file_id);
create index on documents (workspace_id, completed_file_id);
create index on documents (completed_hash) where completed_hash is not null;
create index documents_search on documents
  using gin (workspace_id, searchable(title) gin_trgm_ops);
call keep_history('documents');

create table document_signers (
  like tenant_record including all,
  document_id uuid not null,
  signer_idx integer not null,
  signing_order integer not null,
  email text not null,
  name text,
  viewed_at timestamptz,
  reminded_at timestamptz,
  declined_at timestamptz,
  signed_at timestamptz,
  signed_name text,
  signed_ip text,
  signature_file_id uuid,
  check (signed_at is null or declined_at is null),
  check ((signed_at is null) = (signed_name is null)),
  unique (workspace_id, document_id, signing_order),
  foreign key (workspace_id, document_id) references documents on delete cascade,
  foreign key (workspace_id, signature_file_id) references files
);
create index on document_signers (workspace_id, email);
create index on document_signers (workspace_id, signature_file_id)
  where signature_file_id is not null;
call keep_history('document_signers');

create table signing_links (
  token_hash bytea primary key,
  workspace_id uuid not null,
  document_id uuid not null,
  -- Null in the sender's link to the completed file.
  signer_id uuid,
  expires_at timestamptz not null,
  foreign key (workspace_id, document_id) references documents,
  foreign key (workspace_id, signer_id) references document_signers
);
create index on signing_links (workspace_id, document_id);
create index on signing_links (workspace_id, signer_id);

-- At most one row: the generated certificate and key, encrypted under APP_SECRET.
create table seal_keys (
  is_singleton boolean primary key default true check (is_singleton),
  encrypted_key_pair bytea not null
);
