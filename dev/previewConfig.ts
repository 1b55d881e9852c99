import {fileURLToPath} from 'node:url';
import tailwind from 'tailwindcss';
import type {InlineConfig} from 'vite';

const fromRoot = (path: string) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

// Libraries ship their own browser builds as `.web.js` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Vite's settings for running the app in a browser through react-native-web. */
export function previewConfig(
  mode: 'development' | 'production',
  apiUrl?: string,
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  const moduleTypes = {'.js': 'jsx'} as const;
  return {
    mode,
    configFile: false,
    root: fromRoot('dev/browser'),
    cacheDir: fromRoot('node_modules/.vite/preview'),
    logLevel: 'error',
    define: {...define, 'process.env.NODE_ENV': JSON.stringify(mode)},
    resolve: {extensions, alias: {'react-native': 'react-native-web'}},
    oxc: {
      jsx: {
        runtime: 'automatic',
        importSource: 'nativewind',
        development: false,
      },
    },
    css: {postcss: {plugins: [tailwind(fromRoot('tailwind.config.js'))]}},
    optimizeDeps: {
      include: ['nativewind/jsx-runtime', 'nativewind/jsx-dev-runtime'],
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        transform: {define},
      },
    },
    build: {
      rolldownOptions: {moduleTypes},
      emptyOutDir: true,
      reportCompressedSize: false,
    },
    server: {
      proxy: {
        '/api': {target: apiUrl, rewrite: path => path.slice('/api'.length)},
      },
    },
  };
}
