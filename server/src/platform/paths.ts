import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

const root = dirname(
  createRequire(import.meta.url).resolve('@hallkeep/server/package.json'),
);

/** A path in the server's folder, whether it runs from source or from dist/. */
export const serverPath = (...parts: string[]) => join(root, ...parts);
