import {readFileSync} from 'node:fs';
import {dirname, relative, resolve} from 'node:path';
import {androidBundle, iosBundle} from './bundles';
import {findReleaseViolations} from './findReleaseViolations';

const artifacts = [
  {path: androidBundle.path, expectedModule: 'index.js'},
  {path: iosBundle.path, expectedModule: 'index.js'},
  {path: 'server/dist/main.js', expectedModule: 'server/src/main.ts'},
  {
    path: 'server/dist/importWorker.js',
    expectedModule: 'server/src/imports/worker/planImport.ts',
  },
  {
    path: 'server/dist/pdfWorker.js',
    expectedModule: 'server/src/platform/pdf/worker/generateSealKey.ts',
  },
];

function readModulePaths(mapPath: string) {
  const {sources} = JSON.parse(readFileSync(mapPath, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source =>
    relative('.', resolve(dirname(mapPath), source)),
  );
}

for (const {path, expectedModule} of artifacts) {
  const modulePaths = readModulePaths(`${path}.map`);
  const code = readFileSync(path, 'utf8');
  const violations = findReleaseViolations({code, modulePaths, expectedModule});
  console.log(
    `${path}: ${modulePaths.length} modules, ${violations.length} violations`,
  );
  for (const violation of violations) {
    console.error(`${path} ${violation}`);
    process.exitCode = 1;
  }
}
