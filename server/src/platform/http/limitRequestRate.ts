import rateLimit from '@fastify/rate-limit';
import {millisecondsInMinute} from 'date-fns/constants';
import type {FastifyInstance} from 'fastify';
import {rateLimited} from '../AppError';

/** Limits all requests of an IP address. Each process counts in its own memory. */
export async function limitRequestRate(
  app: FastifyInstance,
  maxPerMinute: number,
) {
  await app.register(rateLimit, {
    global: false,
    max: maxPerMinute,
    timeWindow: millisecondsInMinute,
  });
  const countRequest = app.createRateLimit();
  app.addHook('onRequest', async request => {
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw rateLimited(
        'Too many requests from this network.',
        usage.ttlInSeconds,
      );
    }
  });
}
