import {rmSync} from 'node:fs';
import {buildAssets, bundleForNode} from './buildAssets.js';

rmSync('dist', {recursive: true, force: true});
await Promise.all([
  bundleForNode({main: 'src/main.ts', verify: 'src/verify.ts'}),
  buildAssets(),
]);
