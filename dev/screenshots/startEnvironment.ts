import {join} from 'node:path';
import {build, mergeConfig, preview} from 'vite';
import {buildAssets} from '../../server/buildAssets';
import {launchChromium} from '../chromium';
import {seedDemoOnce} from '../demo/seedDemo';
import {previewConfig} from '../previewConfig';
import {createDatabase, databaseUrl, dropDatabase} from '../server/databases';
import {startDevServer} from '../server/startDevServer';
import {OUTPUT_DIRECTORY} from './Recorder';

const DATABASE_NAME = 'hallkeep_screenshots';
const HOST = '127.0.0.1';

/** Starts the API on `PORT`, the app on the next port, and Chromium. */
export async function startEnvironment(reuseData: boolean) {
  const port = Number(process.env.PORT ?? 3010);
  const apiUrl = `http://${HOST}:${port}`;
  if (!reuseData) {
    await dropDatabase(DATABASE_NAME);
    await createDatabase(DATABASE_NAME);
  }
  await buildAssets();
  const server = await startDevServer({
    DATABASE_URL: databaseUrl(DATABASE_NAME),
    PUBLIC_URL: apiUrl,
  });
  // Only a development build logs React's warnings.
  const config = mergeConfig(previewConfig('development', apiUrl), {
    root: join(import.meta.dirname, 'browser'),
    build: {outDir: join(OUTPUT_DIRECTORY, `.app-${port}`), minify: false},
    preview: {host: HOST, port: port + 1, strictPort: true},
  });
  await Promise.all([seedDemoOnce(server), build(config)]);
  await server.app.listen({host: HOST, port});
  const site = await preview(config);
  const browser = await launchChromium();

  return {
    server,
    browser,
    apiUrl,
    appUrl: `http://${HOST}:${port + 1}`,
    /** Lets a test login request another code without waiting. */
    clearRateLimits: () =>
      server.services.db.deleteFrom('rateLimits').execute(),
    async close() {
      await browser.close();
      await site.close();
      server.app.server.closeAllConnections();
      await server.close();
    },
  };
}

export type Environment = Awaited<ReturnType<typeof startEnvironment>>;
