import fc from 'fast-check';
import {expect, test} from 'vitest';
import {describeOutcome, getQuorumCount, rankOptions} from '@hallkeep/contract';
import {holds} from '../support/properties';

const buildPoll = (counts, fields) => ({
  options: counts.map((_, index) => ({
    id: String(index),
    label: 'ABCDEFGH'[index],
  })),
  counts: counts.map((count, index) => ({optionId: String(index), count})),
  seats: 1,
  eligible: 100,
  voted: 50,
  quorumPercent: null,
  ...fields,
});

const arbitraryPoll = fc
  .tuple(
    fc.array(fc.nat(4), {minLength: 3, maxLength: 8}),
    fc.integer({min: 1, max: 3}),
  )
  .map(([counts, seats]) => buildPoll(counts, {seats}));

const getCounts = (poll, ...outcomes) =>
  rankOptions(poll)
    .filter(({outcome}) => outcomes.includes(outcome))
    .map(({count}) => count);

test.each([
  [[3, 5], 1, 'Most votes: B.'],
  [[4, 4], 1, 'Tied: A, B.'],
  [[9, 2, 7, 7, 1], 3, 'Elected: A, C, D.'],
  [[9, 8, 4, 4, 1], 3, 'Elected: A, B. Tied: C, D.'],
  [[2, 0, 0], 2, 'Elected: A.'],
  [[0, 0], 1, 'No option received a vote.'],
])('counts %j for %i seats give "%s"', (counts, seats, expected) => {
  expect(describeOutcome(buildPoll(counts, {seats}))).toBe(expected);
});

test('no option wins below the quorum', () => {
  const poll = buildPoll([49, 0], {voted: 49, quorumPercent: 50});
  expect(getCounts(poll, 'won', 'tied')).toEqual([]);
});

test.each([
  [1200, 25, 300],
  [7, 50, 4],
  [100, 7, 7],
  [100, null, 0],
])(
  'a roll of %i at %s percent needs %i ballots',
  (eligible, percent, count) => {
    expect(getQuorumCount({eligible, quorumPercent: percent})).toBe(count);
  },
);

test('winners never outnumber the seats', () => {
  holds(
    fc.property(arbitraryPoll, poll => {
      expect(getCounts(poll, 'won').length).toBeLessThanOrEqual(poll.seats);
    }),
  );
});

test('every winner has more votes than every other option', () => {
  holds(
    fc.property(arbitraryPoll, poll => {
      expect(Math.min(...getCounts(poll, 'won'))).toBeGreaterThan(
        Math.max(...getCounts(poll, 'tied', 'lost')),
      );
    }),
  );
});

test('tied options always outnumber the unfilled seats', () => {
  holds(
    fc.property(arbitraryPoll, poll => {
      fc.pre(getCounts(poll, 'tied').length > 0);
      expect(getCounts(poll, 'won', 'tied').length).toBeGreaterThan(poll.seats);
    }),
  );
});
