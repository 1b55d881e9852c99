import {createHash} from 'node:crypto';
import {createReadStream, readFileSync, readdirSync} from 'node:fs';
import {extname} from 'node:path';
import {palette, pathOf, routes} from '@hallkeep/contract';
import {notFound} from '../AppError';
import type {RawReply} from '../http/rawReply';
import {serverPath} from '../paths';

const MEDIA_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
  '.woff': 'font/woff',
  '.woff2': 'font/woff2',
};

/** The palette as custom properties, such as `--red` and `--red-fill`. */
function buildPaletteCss() {
  const declarations = Object.entries(palette).flatMap(([name, color]) =>
    Object.entries(typeof color === 'string' ? {DEFAULT: color} : color).map(
      ([shade, value]) =>
        `--${name}-${shade}:${value};`.replace('-DEFAULT', ''),
    ),
  );
  return `:root{${declarations.join('')}}`;
}

const getFilePath = (name = '') => serverPath('dist', 'web', name);

function readManifest() {
  const names = readdirSync(getFilePath()).sort();
  const hash = createHash('sha256').update(buildPaletteCss());
  names.forEach(name => hash.update(readFileSync(getFilePath(name))));
  return {names, version: hash.digest('hex').slice(0, 12)};
}

let manifest: ReturnType<typeof readManifest> | undefined;
const getManifest = () => (manifest ??= readManifest());

/** The path changes with the content of any asset, so browsers cache it for good. */
export const getAssetPath = (name: string) =>
  pathOf(routes.getWebAsset, {version: getManifest().version, name});

export function buildAssetReply(name: string): RawReply {
  const isPalette = name === 'palette.css';
  if (!isPalette && !getManifest().names.includes(name)) {
    throw notFound('file');
  }
  return {
    body: isPalette ? buildPaletteCss() : createReadStream(getFilePath(name)),
    headers: {
      'content-type': MEDIA_TYPES[extname(name)] ?? 'application/octet-stream',
      'cache-control': 'public, max-age=31536000, immutable',
    },
  };
}
