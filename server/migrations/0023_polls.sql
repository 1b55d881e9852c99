create table polls (
  like tenant_record including all,
  question text not null,
  description text,
  options jsonb not null,
  opens_at timestamptz not null,
  closes_at timestamptz not null,
  anonymous boolean not null,
  eligible_roles text[] not null,
  seats integer not null default 1,
  quorum_percent integer check (quorum_percent between 1 and 100),
  paid_up_only boolean not null default false,
  status text not null default 'draft'
    check (status in ('draft', 'scheduled', 'open', 'closed')),
  archived boolean not null default false,
  eligible integer not null default 0,
  result_hash text,
  check (closes_at > opens_at),
  check (seats between 1 and jsonb_array_length(options)),
  check ((status = 'closed') = (result_hash is not null)),
  constraint archived_poll_is_closed check (status = 'closed' or not archived),
  foreign key (workspace_id) references workspaces
);
create index on polls (workspace_id, archived, closes_at, id);
create index on polls (workspace_id, status, closes_at, id) where not archived;
create index polls_pending_transition on polls (workspace_id)
  where status in ('scheduled', 'open');
create index polls_search on polls using gin (workspace_id, searchable(question) gin_trgm_ops);
call keep_history('polls');

-- The roll, written once when the poll opens.
create table poll_voters (
  workspace_id uuid not null,
  poll_id uuid not null,
  voter_id uuid not null references users,
  person_id uuid,
  name text collate natural_order not null,
  foreign key (workspace_id, poll_id) references polls,
  foreign key (workspace_id, person_id) references people
);
create index on poll_voters (workspace_id, poll_id, name, voter_id);
create index poll_voters_search on poll_voters using gin (poll_id, searchable(name) gin_trgm_ops);
-- Added last. A new poll has no statistics, so both B-tree indexes cost the same
-- for a lookup of one voter, and the planner then picks the newer index.
alter table poll_voters add primary key (workspace_id, poll_id, voter_id);
call keep_append_only('poll_voters');

-- No audit trigger: it would copy receipts, and the choices of an open named
-- poll, into the log. castBallot writes an entry without them.
create table ballots (
  workspace_id uuid not null,
  id uuid not null default new_id(),
  poll_id uuid not null,
  voter_id uuid not null,
  person_id uuid,
  -- Null in an anonymous poll; empty for an abstention in a named poll.
  option_ids uuid[],
  cast_at timestamptz not null,
  receipt text not null,
  constraint one_ballot_per_voter primary key (workspace_id, poll_id, voter_id),
  foreign key (workspace_id, poll_id, voter_id) references poll_voters
);
create index on ballots (workspace_id, cast_at) include (person_id);
call keep_append_only('ballots');

-- One row per poll: with a row per option, xmin would link an option to a ballot.
create table poll_tallies (
  workspace_id uuid not null,
  poll_id uuid not null,
  voted integer not null default 0,
  -- Set while the poll is open. Encrypted, so that comparing two backups or
  -- two row versions does not reveal the choice made between them.
  encrypted_counts bytea,
  -- Set at close.
  counts jsonb,
  abstained integer,
  receipts text[],
  check ((encrypted_counts is null) = (counts is not null)),
  primary key (workspace_id, poll_id),
  foreign key (workspace_id, poll_id) references polls
);

-- The secret in a poll's receipts, encrypted under APP_SECRET and deleted at close.
create table poll_secrets (
  workspace_id uuid not null,
  poll_id uuid not null,
  encrypted_secret bytea not null,
  primary key (workspace_id, poll_id),
  foreign key (workspace_id, poll_id) references polls
);
