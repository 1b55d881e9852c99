create extension if not exists btree_gin;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Compares runs of digits numerically, so that 9 precedes 10.
create collation natural_order (provider = icu, locale = 'und-u-kn');

-- Lower case by Unicode's rules, whatever the locale of the database.
create function folded(value text) returns text
language sql immutable parallel safe
return lower(value collate natural_order) collate "default";

-- What a search compares: no case and no accents. Each Thai, Japanese, Chinese or
-- Korean character becomes a word, because names in these scripts have no spaces.
-- So does each symbol or space outside ASCII, which thus separates its neighbours.
create function searchable(variadic parts text[]) returns text
language sql immutable parallel safe
return regexp_replace(
  folded(unaccent('unaccent'::regdictionary, array_to_string(parts, ' '))),
  '[\u00a0-\u00bf\u0e00-\u0e7f\u2000-\u9fff\uac00-\ud7af\uff00-\uffef\U0001f000-\U0003ffff]', ' \& ', 'g');

-- Both patterns are escaped after folding, which turns some characters into ASCII punctuation.
create function build_substring_pattern(word text) returns text
language sql immutable parallel safe
return '%' || regexp_replace(searchable(word), '[%_\\]', '\\\&', 'g') || '%';

-- The separators are listed, because a trigram index cannot use `\m` or `\W`.
create function build_word_prefix_pattern(word text) returns text
language sql immutable parallel safe
return '(^|[\t\n -/:-@[-`{-~])' || regexp_replace(trim(searchable(word)), '[!-/:-@[-`{-~]', '\\\&', 'g');

-- A version 7 UUID. It leads with the time, so new rows sit together in an index.
create function new_id() returns uuid language plpgsql as $$
declare
  micros bigint := date_part('epoch', clock_timestamp()) * 1e6;
begin
  return encode(
    int8send((micros / 1000 << 16) | x'7000'::int | (micros % 1000 * 4))
      || substring(uuid_send(gen_random_uuid()) from 9),
    'hex');
end $$;

-- The server's clock, set at the start of each write. SQL run by hand has none.
create function write_time() returns timestamptz language sql stable
return coalesce(
  nullif(current_setting('hallkeep.now', true), '')::timestamptz,
  date_trunc('milliseconds', now()));

-- Always empty: tables of records begin with `like tenant_record including all`.
create table tenant_record (
  workspace_id uuid not null,
  id uuid not null default new_id(),
  version integer not null default 1,
  created_at timestamptz not null default write_time(),
  primary key (workspace_id, id)
);

create table counters (
  workspace_id uuid not null,
  name text not null,
  last_number bigint not null,
  primary key (workspace_id, name)
);

create table idempotent_replies (
  workspace_id uuid not null,
  user_id uuid not null,
  key text not null,
  fingerprint bytea not null,
  reply text,
  created_at timestamptz not null default write_time(),
  primary key (workspace_id, user_id, key)
);

create table rate_limits (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);
