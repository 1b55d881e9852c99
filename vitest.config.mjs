import {defineConfig} from 'vitest/config';

const project = (name, options) => ({
  test: {name, include: [`test/${name}/**/*.test.js`], ...options},
});

// Each file has a database and a server of its own, so modules can be shared.
const onPostgres = {isolate: false, testTimeout: 60_000, hookTimeout: 60_000};

const serverSetup = [
  'test/support/templateDatabase.js',
  'test/support/buildServerAssets.js',
];

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      project('contract', {testTimeout: 30_000}),
      project('server', {
        ...onPostgres,
        globalSetup: serverSetup,
      }),
      project('browser', {
        ...onPostgres,
        testTimeout: 120_000,
        globalSetup: [...serverSetup, 'test/support/buildPreview.js'],
      }),
    ],
  },
});
