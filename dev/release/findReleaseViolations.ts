import {testLogins} from '../demo/logins';

export interface BuiltArtifact {
  code: string;
  /** Every module in `code`, relative to the project root. */
  modulePaths: string[];
  /** A module that `modulePaths` is known to contain. */
  expectedModule: string;
}

const FORBIDDEN_MODULES = [
  {pattern: /^(dev|test|bench)\//, reason: 'development code'},
  {
    pattern: /node_modules\/(date-fns\/index|lodash(-es)?\/lodash)\.c?js$/,
    reason: 'a whole-library import',
  },
  {
    pattern: /node_modules\/date-fns\/locale\/(?!en-US|_lib)/,
    reason: 'an unused locale',
  },
];

/** Returns one message for each thing in the artifact that must not be released. */
export function findReleaseViolations(artifact: BuiltArtifact): string[] {
  const {code, modulePaths, expectedModule} = artifact;
  // Otherwise a change in the source map's path format would disable the check.
  if (!modulePaths.includes(expectedModule)) {
    return [`does not list the expected module: ${expectedModule}`];
  }
  const moduleViolations = FORBIDDEN_MODULES.flatMap(({pattern, reason}) =>
    modulePaths
      .filter(path => pattern.test(path))
      .map(path => `contains ${reason}: ${path}`),
  );
  const loginViolations = Object.values(testLogins)
    .filter(({email}) => code.includes(email))
    .map(({email}) => `contains a test login: ${email}`);
  return [...moduleViolations, ...loginViolations];
}
