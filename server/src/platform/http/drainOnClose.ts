import type {FastifyInstance} from 'fastify';

const DRAIN_TIMEOUT_MS = 20_000;

/**
 * Makes `app.close()` close every connection after the last active response.
 * Node closes only those that are idle at the call, and waits for the others'
 * keep-alive timeout.
 */
export function drainOnClose(app: FastifyInstance) {
  const {server} = app;
  let activeResponseCount = 0;
  let isClosing = false;

  function closeConnectionsIfDrained() {
    if (isClosing && activeResponseCount === 0) {
      server.closeAllConnections();
    }
  }

  server.on('request', (_, response) => {
    activeResponseCount += 1;
    response.once('close', () => {
      activeResponseCount -= 1;
      closeConnectionsIfDrained();
    });
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    closeConnectionsIfDrained();
    setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  });
}
