import {cp} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {build} from 'esbuild';

const require = createRequire(import.meta.url);
const serverDirectory = dirname(require.resolve('./package.json'));
const pdfjsDirectory = dirname(require.resolve('pdfjs-dist/package.json'));

// pdf.js fetches these by file name, for CJK text, unembedded fonts and scans.
const PDFJS_DATA_DIRECTORIES = ['cmaps', 'iccs', 'standard_fonts', 'wasm'];

// The contract is TypeScript source. The others are many small files, which load slowly.
const BUNDLED_PACKAGES = [
  '@hallkeep/contract',
  'date-fns',
  'kysely',
  'read-excel-file',
  'uuid',
];

/** Bundles Node entry points, given by output name, into dist/. */
export const bundleForNode = entryPoints =>
  build({
    absWorkingDir: serverDirectory,
    entryPoints,
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    sourcesContent: false,
    external: Object.keys(require('./package.json').dependencies).filter(
      name => !BUNDLED_PACKAGES.includes(name),
    ),
  });

async function buildWebAssets() {
  const outdir = join(serverDirectory, 'dist', 'web');
  await build({
    absWorkingDir: serverDirectory,
    entryPoints: {
      check: 'web/check.ts',
      sign: 'web/sign.ts',
      styles: 'web/styles.css',
    },
    outdir,
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
    loader: {'.woff': 'file', '.woff2': 'file'},
  });
  await cp(
    join(pdfjsDirectory, 'legacy/build/pdf.worker.min.mjs'),
    join(outdir, 'pdf.worker.js'),
  );
  for (const directory of PDFJS_DATA_DIRECTORIES) {
    await cp(join(pdfjsDirectory, directory), outdir, {recursive: true});
  }
}

/**
 * Builds the code that runs outside the server's main thread: the workers and
 * the public pages. The server loads both from dist/, also when it runs from source.
 */
export async function buildAssets() {
  await Promise.all([
    bundleForNode({
      importWorker: 'src/imports/worker/tasks.ts',
      pdfWorker: 'src/platform/pdf/worker/tasks.ts',
    }),
    buildWebAssets(),
  ]);
}
