import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {build, mergeConfig, preview} from 'vite';
import {previewConfig} from './previewConfig';

/** Makes a production web build. Returns its temporary directory, which the caller removes. */
export async function buildSite() {
  const outDir = await mkdtemp(join(tmpdir(), 'hallkeep-preview-'));
  await build(mergeConfig(previewConfig('production'), {build: {outDir}}));
  return outDir;
}

/** Serves the build in `outDir` on loopback, with `/api` proxied to `apiUrl`. */
export const serveSite = (outDir: string, apiUrl: string, port: number) =>
  preview(
    mergeConfig(previewConfig('production', apiUrl), {
      // The proxy would log each request made while the API is stopped.
      logLevel: 'silent',
      build: {outDir},
      preview: {host: '127.0.0.1', port},
    }),
  );
