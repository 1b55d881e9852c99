import {sql} from 'kysely';
import {afterAll, describe, expect, test} from 'vitest';
import {connectDatabase} from '../../server/src/platform/database/connect';
import {MAX_STATEMENTS_PER_CONNECTION} from '../../server/src/platform/database/preparedStatements';
import {
  customPlanHint,
  pipelinedHint,
} from '../../server/src/platform/database/statementHints';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const {db, pool} = connectDatabase(server.services.settings.DATABASE_URL, 1);
afterAll(() => pool.end());

async function selectValue(expression) {
  const {rows} = await sql`select ${expression} as value`.execute(db);
  return rows[0].value;
}

test.each([
  ['2025-05-18 10:00:00+08', '2025-05-18T02:00:00.000Z'],
  ['2025-05-18 02:00:00.5Z', '2025-05-18T02:00:00.500Z'],
  ['2025-05-18 02:00:00.123999Z', '2025-05-18T02:00:00.123Z'],
])('reads the timestamp %s as %s', async (text, expected) => {
  expect(await selectValue(sql`${text}::timestamptz`)).toBe(expected);
});

test('compiles identifiers to snake_case', () => {
  expect(db.selectFrom('rateLimits').select('resetsAt').compile().sql).toBe(
    'select "resets_at" from "rate_limits"',
  );
});

test('converts the keys of nested JSON to camelCase, but not its values', async () => {
  const json = JSON.stringify([{fee_type: {due_date: 'in_progress'}}]);
  expect(await selectValue(sql`${json}::json`)).toEqual([
    {feeType: {dueDate: 'in_progress'}},
  ]);
});

test('prepares a new statement after a connection reaches its limit', async () => {
  for (let index = 0; index < MAX_STATEMENTS_PER_CONNECTION; index++) {
    await selectValue(sql`${1} + ${sql.lit(index)}`);
  }
  const isPrepared = await selectValue(sql`exists (
    select from pg_prepared_statements where statement like ${'%pg_prepared%'})`);
  expect(isPrepared).toBe(true);
});

test('does not prepare a statement that has the custom plan hint', async () => {
  const isPrepared = await selectValue(sql`${customPlanHint} exists (
    select from pg_prepared_statements where statement like ${'%custom plan%'})`);
  expect(isPrepared).toBe(false);
});

describe('a pipelined statement', () => {
  const DIVISION_BY_ZERO = '22012';
  const failingStatement = sql`${pipelinedHint} select 1 / ${0}`;

  test('runs before the next statement', async () => {
    const {rows} = await db.transaction().execute(async tx => {
      await sql`${pipelinedHint} select set_config('test.value', ${'set'}, true)`.execute(
        tx,
      );
      return sql`select current_setting('test.value') as value`.execute(tx);
    });
    expect(rows).toEqual([{value: 'set'}]);
  });

  test('passes its own error to the next statement', async () => {
    const transaction = db.transaction().execute(async tx => {
      await failingStatement.execute(tx);
      await sql`select 1`.execute(tx);
    });
    await expect(transaction).rejects.toMatchObject({code: DIVISION_BY_ZERO});
  });

  test('fails the commit that follows its error', async () => {
    const transaction = db
      .transaction()
      .execute(tx => failingStatement.execute(tx));
    await expect(transaction).rejects.toMatchObject({code: DIVISION_BY_ZERO});
  });

  test('leaves a statement that was first sent after its error usable', async () => {
    const nextStatement = sql`select ${7}::integer as retried`;
    const transaction = db.transaction().execute(async tx => {
      await failingStatement.execute(tx);
      await nextStatement.execute(tx);
    });
    await expect(transaction).rejects.toThrow();
    expect((await nextStatement.execute(db)).rows).toEqual([{retried: 7}]);
  });
});
