// A refused request may count against a limit, and may be logged.
const UNTRACKED_TABLES = [
  'audit_entries',
  'one_time_codes',
  'rate_limits',
  'row_changes',
];

/** Resolves to a function that lists the tables changed since its previous call. */
export async function trackRowChanges({sql}) {
  await sql(`
    create table row_changes (table_name text);
    create function record_row_change() returns trigger language plpgsql as $$
    begin
      insert into row_changes values (tg_table_name);
      return null;
    end $$`);
  const tables = await sql(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    UNTRACKED_TABLES,
  );
  for (const {tablename} of tables) {
    await sql(`
      create trigger record_row_change after insert or update or delete on ${tablename}
      for each row execute function record_row_change()`);
  }

  return async function takeChangedTables() {
    const rows = await sql('delete from row_changes returning table_name');
    return [...new Set(rows.map(row => row.table_name))];
  };
}
