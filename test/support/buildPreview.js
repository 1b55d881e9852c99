import {rm} from 'node:fs/promises';
import {buildSite} from '../../dev/previewSite';

export default async function setup(project) {
  const outDir = await buildSite();
  project.provide('previewDir', outDir);
  return () => rm(outDir, {recursive: true});
}
