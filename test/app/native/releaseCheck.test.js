import {findReleaseViolations} from '../../../dev/release/findReleaseViolations';

const checkArtifact = ({code = '', modulePaths = []}) =>
  findReleaseViolations({
    code,
    expectedModule: 'index.js',
    modulePaths: ['index.js', ...modulePaths],
  });

test.each([
  'src/device/Device.ts',
  'node_modules/date-fns/format.js',
  'node_modules/date-fns/locale/en-US.js',
  'node_modules/lodash/clone.js',
])('accepts the module %s', path => {
  expect(checkArtifact({modulePaths: [path]})).toEqual([]);
});

test.each([
  ['dev/phone.ts', 'development code'],
  ['node_modules/date-fns/index.js', 'a whole-library import'],
  ['node_modules/lodash/lodash.js', 'a whole-library import'],
  ['node_modules/date-fns/locale/de.js', 'an unused locale'],
])('reports the module %s as %s', (path, reason) => {
  expect(checkArtifact({modulePaths: [path]})).toEqual([
    `contains ${reason}: ${path}`,
  ]);
});

test('reports a test login in the code', () => {
  expect(checkArtifact({code: 'signIn("owner@hallkeep.test")'})).toEqual([
    'contains a test login: owner@hallkeep.test',
  ]);
});

test('reports a module list that lacks the expected module', () => {
  expect(
    findReleaseViolations({
      code: '',
      expectedModule: 'index.js',
      modulePaths: [],
    }),
  ).toEqual(['does not list the expected module: index.js']);
});
