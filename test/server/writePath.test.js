import {describe, expect, test} from 'vitest';
import {routes} from '@hallkeep/contract';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const office = await server.openOffice('property');
const {owner} = office;

const keyed = key => ({headers: {'idempotency-key': key}});

describe('idempotency keys', () => {
  test('ten at once make one record and get one reply', async () => {
    const {won} = await race(10, () =>
      owner.post('/people', {name: 'Once Only'}, keyed('a')),
    );
    expect(won).toEqual(Array(10).fill(won[0]));
    expect(await owner.list('/people', {q: 'once only'})).toHaveLength(1);
  });

  test('are refused on another body or route', async () => {
    await owner.post('/people', {name: 'First'}, keyed('b'));
    for (const call of [
      () => owner.post('/people', {name: 'Second'}, keyed('b')),
      () => owner.post('/units', {label: 'First'}, keyed('b')),
    ]) {
      expect(await server.refusal(call)).toMatchObject({status: 409});
    }
  });

  test('are not spent by a refusal, and belong to one user', async () => {
    const manager = await office.hire('manager');
    await server.refusal(() => owner.post('/people', {}, keyed('c')));
    const first = await owner.post('/people', {name: 'Ana'}, keyed('c'));
    const second = await manager.post('/people', {name: 'Ana'}, keyed('c'));
    expect(second.id).not.toBe(first.id);
  });
});

test('of edits from one version, one wins and the rest get the current record', async () => {
  const {id, version} = await owner.post('/units', {label: 'V-1'});
  const {won, lost} = await race(5, at =>
    owner.patch(`/units/${id}`, {version, areaSqm: 50 + at}),
  );
  expect(won).toMatchObject([{version: 2}]);
  expect(lost).toMatchObject(Array(4).fill({code: 'stale', current: won[0]}));
});

describe('bad input', () => {
  test.each([
    ['a blank label', {label: '  '}, 'label'],
    ['a number as text', {label: 'A', areaSqm: '4 0'}, 'areaSqm'],
    ['text as a number', {label: 5}, 'label'],
    ['a NUL', {label: 'A\0'}, 'label'],
    ['extra decimals', {label: 'A', areaSqm: 1.005}, 'areaSqm'],
  ])('%s names its field', async (_, body, field) => {
    const error = await server.refusal(() => owner.post('/units', body));
    expect(error.status).toBe(400);
    expect(Object.keys(error.fields)).toEqual([field]);
  });

  test.each([
    ['broken JSON', '{"label":', 400],
    ['a reserved key', '{"label":{"toString":1}}', 400],
    ['deep nesting', '['.repeat(5000) + ']'.repeat(5000), 400],
    ['an oversized body', JSON.stringify({label: 'x'.repeat(2 ** 20)}), 413],
  ])('%s is refused', async (_, body, status) => {
    const headers = {'content-type': 'application/json'};
    expect(
      await server.refusal(() => owner.post('/units', body, {headers})),
    ).toMatchObject({status});
  });

  test.each(['nonsense', btoa('["a","not an id"]'), btoa('[1]')])(
    'the cursor %s is refused',
    async cursor => {
      await expect(owner.get('/units', {cursor})).rejects.toMatchObject({
        status: 400,
      });
    },
  );
});

test('the OpenAPI file describes every route', async () => {
  const {paths} = await server.anonymous.get('/openapi.json');
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({operationId}) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
  const {content} = paths['/workspaces/{workspaceId}/units'].post.requestBody;
  expect(content['application/json'].schema).toMatchObject({
    required: ['label'],
    properties: {label: {type: 'string', maxLength: 60}},
  });
});

test('health answers while the database does', async () => {
  expect(await server.anonymous.get('/health')).toEqual({healthy: true});
});

test('a POST without a body may have the form content type', async () => {
  const headers = {'content-type': 'application/x-www-form-urlencoded'};
  expect((await owner.raw('POST', '/join-code', {headers})).statusCode).toBe(
    200,
  );
});

test('the current record of a stale write equals the reply to a read', async () => {
  const {current} = await server.refusal(() => owner.patch('', {version: 99}));
  expect(current).toEqual(await owner.get(''));
});

test('the audit date filter accepts inclusive instants', async () => {
  const {id: entityId, createdAt} = await owner.post('/units', {label: 'Z-9'});
  const countEntries = async range =>
    (await owner.list('/audit', {entityId, ...range})).length;
  const later = new Date(Date.parse(createdAt) + 1).toISOString();
  expect(await countEntries({from: createdAt, to: createdAt})).toBe(1);
  expect(await countEntries({from: later})).toBe(0);
});
