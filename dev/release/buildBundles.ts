import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {
  OUTPUT_DIRECTORY,
  androidBundle,
  devEntryBundle,
  iosBundle,
} from './bundles';
import type {PhoneBundle} from './bundles';

// These bundles are checked and never installed, so the URL is a placeholder.
const API_URL = 'https://hallkeep.example.com';

const HERMESC_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

function printSize(path: string) {
  console.log(`${path}: ${(statSync(path).size / 1e6).toFixed(2)} MB`);
}

function buildBundle({platform, entryFile, path}: PhoneBundle) {
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      '--dev=false',
      // On two cores, Metro's default is one worker.
      `--max-workers=${availableParallelism()}`,
      `--bundle-output=${path}`,
      `--sourcemap-output=${path}.map`,
      `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit'], env: {...process.env, API_URL}},
  );
  printSize(path);
}

function compileBytecode({path}: PhoneBundle) {
  const host = `${process.platform}-${process.arch}`;
  const executable = HERMESC_BY_HOST[host];
  if (!executable) {
    console.warn(`Skipped the bytecode: hermesc has no build for ${host}.`);
    return;
  }
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${executable}`,
    ['-O', '-w', '-emit-binary', '-out', `${path}.hbc`, path],
    {stdio: 'inherit'},
  );
  printSize(`${path}.hbc`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
buildBundle(androidBundle);
compileBytecode(androidBundle);
buildBundle(iosBundle);
buildBundle(devEntryBundle);
