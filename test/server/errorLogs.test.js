import {expect, test} from 'vitest';
import {administer} from '../../dev/server/databases';
import {serializeError} from '../../server/src/platform/serializeError';

const SECRET = 'secret-482913';

const violateConstraint = () =>
  administer(`
    create temporary table codes (code text constraint is_short check (length(code) < 3));
    insert into codes values ('${SECRET}')`);

const failingCalls = {
  'a value that PostgreSQL cannot parse': () =>
    administer(`select '${SECRET}'::uuid`),
  'a row that violates a constraint': violateConstraint,
  'text that is not JSON': async () => JSON.parse(SECRET),
  'an invalid URL': async () => new URL(`/sign/${SECRET}`),
  'a message line that resembles a stack frame': () =>
    Promise.reject(new Error(`Refused\n    at ${SECRET}`)),
};

test.each(Object.entries(failingCalls))(
  'a logged error omits %s',
  async (_, call) => {
    const error = await call().catch(caught => caught);
    expect(JSON.stringify([error.message, error])).toContain(SECRET);
    expect(JSON.stringify(serializeError(error))).not.toContain(SECRET);
  },
);

test('a logged error has its type, code, constraint and stack', async () => {
  expect(await violateConstraint().catch(serializeError)).toMatchObject({
    type: 'DatabaseError',
    code: '23514',
    constraint: 'is_short',
    stack: expect.stringContaining('databases.ts'),
  });
});
