-- A customer's tier is derived from their points at read time, so it is never stale.
create table tiers (
  like tenant_record including all,
  name text not null,
  min_points bigint not null check (min_points >= 0),
  points_per_unit numeric(10, 6) not null check (points_per_unit >= 0),
  anniversary_points integer not null default 0 check (anniversary_points >= 0),
  constraint one_tier_per_threshold unique (workspace_id, min_points),
  foreign key (workspace_id) references workspaces
);
create unique index one_tier_per_name on tiers (workspace_id, folded(name));
call keep_history('tiers');

create table vouchers (
  like tenant_record including all,
  code text not null,
  value_minor bigint not null check (value_minor > 0),
  expires_at date not null,
  quantity integer not null check (quantity > 0),
  -- The number of its issues that are not revoked.
  issued_count integer not null default 0,
  points_price integer check (points_price > 0),
  archived boolean not null default false,
  constraint issues_within_quantity check (issued_count between 0 and quantity),
  foreign key (workspace_id) references workspaces
);
create unique index one_voucher_per_code on vouchers (workspace_id, folded(code));
create index on vouchers (workspace_id, archived, expires_at, id);
call keep_history('vouchers');

create table voucher_issues (
  like tenant_record including all,
  voucher_id uuid not null,
  person_id uuid not null,
  points_spent integer not null default 0 check (points_spent >= 0),
  redeemed_at timestamptz,
  revoked_at timestamptz,
  check (redeemed_at is null or revoked_at is null),
  foreign key (workspace_id, voucher_id) references vouchers,
  foreign key (workspace_id, person_id) references people
);
create index on voucher_issues (workspace_id, voucher_id, id);
create index on voucher_issues (workspace_id, person_id, id);
create index on voucher_issues (workspace_id, created_at) include (person_id)
  where points_spent > 0;
call keep_history('voucher_issues');

create table badges (
  like tenant_record including all,
  name text collate natural_order not null,
  icon_id uuid,
  archived boolean not null default false,
  foreign key (workspace_id) references workspaces,
  foreign key (workspace_id, icon_id) references files
);
create index on badges (workspace_id, icon_id) where icon_id is not null;
create unique index one_badge_per_name on badges (workspace_id, folded(name));
create index on badges (workspace_id, archived, name, id);
call keep_history('badges');

create table badge_awards (
  like tenant_record including all,
  badge_id uuid not null,
  person_id uuid not null,
  constraint one_award_per_person_and_badge unique (workspace_id, person_id, badge_id),
  foreign key (workspace_id, badge_id) references badges,
  foreign key (workspace_id, person_id) references people
);
create index on badge_awards (workspace_id, badge_id, id);
call keep_history('badge_awards');
