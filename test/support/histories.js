import fc from 'fast-check';
import {paymentMethods} from '@hallkeep/contract';
import {race} from './testServer';

export const pickElement = (elements, index) =>
  elements[index % elements.length];

export const sumField = (rows, field) =>
  rows.reduce((sum, row) => sum + row[field], 0);

/** An action on the element that a step picks. It does nothing while `elements` is empty. */
export const applyToElement = (elements, action) => async step =>
  elements.length > 0 && action(pickElement(elements, step.index), step);

const step = fc.record({
  actionIndex: fc.nat(1000),
  index: fc.nat(1000),
  amount: fc.integer({min: 1, max: 9000}),
  days: fc.nat(120),
  method: fc.constantFrom(...paymentMethods),
});

/** Seeded lists of steps, for `runDatedHistory`. */
export const generateHistories = (count, stepCount) =>
  fc.sample(
    fc.noBias(fc.array(step, {minLength: stepCount, maxLength: stepCount})),
    {seed: 8, numRuns: count},
  );

/** Runs one action for each step, up to 30 hours apart. Refusals are part of the history. */
export async function runDatedHistory(server, steps, actions) {
  for (const each of steps) {
    server.clock.advance({minutes: each.days * 15});
    await race(1, () => pickElement(actions, each.actionIndex)(each));
  }
}
