import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {memoize} from '../../memoize';

const {resolve} = createRequire(import.meta.url);

export const readFontFile = memoize(path =>
  readFileSync(resolve(`@expo-google-fonts/${path}`)),
);
