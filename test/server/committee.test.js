import {expect, test} from 'vitest';
import {shiftDay} from '@hallkeep/contract';
import {buildTermBody, createOfficeTerm} from '../support/meetings';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const office = await server.openOffice('org');
const {owner} = office;
const getDay = offset => shiftDay(office.today(), offset);

test.each([
  [0, 0, 'current'],
  [-9, -1, 'ended'],
  [1, 9, 'upcoming'],
])('a term from day %i to day %i is %s', async (start, end, expectedStatus) => {
  const {id} = await createOfficeTerm(office, {
    startsOn: getDay(start),
    endsOn: getDay(end),
  });
  for (const status of ['current', 'ended', 'upcoming']) {
    const terms = await owner.list('/office-terms', {status});
    expect(terms.some(term => term.id === id)).toBe(status === expectedStatus);
  }
});

test('a term cannot end before it starts', async () => {
  const {id, version} = await createOfficeTerm(office);
  const error = await server.refusal(() =>
    owner.patch(`/office-terms/${id}`, {version, endsOn: getDay(-1)}),
  );
  expect(error.fields).toHaveProperty('endsOn');
});

test('five concurrent copies of a term create one', async () => {
  const body = await buildTermBody(office);
  const {won} = await race(5, () => owner.post('/office-terms', body));
  expect(won).toHaveLength(1);
});

test('a term cannot be extended into the holder’s next term', async () => {
  const body = await buildTermBody(office);
  const first = await owner.post('/office-terms', {...body, endsOn: getDay(9)});
  await owner.post('/office-terms', {...body, startsOn: getDay(10)});
  const error = await server.refusal(() =>
    owner.patch(`/office-terms/${first.id}`, {version: 1, endsOn: getDay(10)}),
  );
  expect(error.message).toBe(
    'Ingrid Berg is already Chair during these dates.',
  );
});
