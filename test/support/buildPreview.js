import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {build, mergeConfig} from 'vite';
import {previewConfig} from '../../dev/previewConfig';

export default async function setup(project) {
  const outDir = await mkdtemp(join(tmpdir(), 'hallkeep-preview-'));
  await build(mergeConfig(previewConfig('production'), {build: {outDir}}));
  project.provide('previewDir', outDir);
  return () => rm(outDir, {recursive: true});
}
