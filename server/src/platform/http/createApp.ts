import multipart from '@fastify/multipart';
import Fastify, {LogController} from 'fastify';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {AppError, invalid, notFound, tooLarge} from '../AppError';
import {refusalOfDatabase} from '../database/faults';
import type {ConstraintRefusals} from '../database/faults';
import {serializeError} from '../serializeError';
import type {Settings} from '../settings';
import {drainOnClose} from './drainOnClose';
import {limitRequestRate} from './limitRequestRate';
import {addSecurityHeaders} from './securityHeaders';

const MAX_BODY_BYTES = 2 ** 20;
// The time to receive a request. It admits a 20 MB upload at 35 kB/s.
const REQUEST_TIMEOUT_MS = 600_000;

function refusalOfRequest({statusCode = 500}: FastifyError) {
  if (statusCode === 413) {
    return tooLarge('This request is larger than 1 MB.');
  }
  return statusCode < 500
    ? invalid({}, 'This request could not be read. Send it as JSON.')
    : undefined;
}

export async function createApp(
  settings: Settings,
  constraints: ConstraintRefusals,
) {
  function sendError(
    error: FastifyError | AppError,
    request: FastifyRequest,
    reply: FastifyReply,
  ) {
    let refusal =
      error instanceof AppError
        ? error
        : (refusalOfDatabase(error, constraints) ?? refusalOfRequest(error));
    const logFields = {
      err: error,
      method: request.method,
      route: request.routeOptions.url,
    };
    if (refusal?.status === 503) {
      request.log.warn(logFields, 'A dependency is unavailable');
    }
    if (!refusal) {
      request.log.error(logFields, 'Request failed');
      refusal = new AppError({
        code: 'internal',
        message: 'Something went wrong on our side. Please try again.',
      });
    }
    if (refusal.reply.retryAfterSeconds) {
      reply.header('retry-after', refusal.reply.retryAfterSeconds);
    }
    reply.code(refusal.status).type('application/json').send(refusal.reply);
  }

  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: settings.CONNECTION_TIMEOUT_SECONDS * 1000,
    // The database stays open until the last request has its reply.
    return503OnClosing: false,
    logger: {level: settings.LOG_LEVEL, serializers: {err: serializeError}},
    // Its lines hold the URL, which may carry a signing link or a searched name.
    logController: new LogController({disableRequestLogging: true}),
    frameworkErrors: sendError,
  });
  drainOnClose(app);
  addSecurityHeaders(app);
  await limitRequestRate(app, settings.REQUESTS_PER_MINUTE_PER_IP);
  app.register(multipart);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(notFound('route'), request, reply),
  );

  // Many clients give a POST one of these content types even when it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    ['application/json', 'application/x-www-form-urlencoded'],
    {parseAs: 'string'},
    (request, body, done) => parseJson(request, body || '{}', done),
  );
  return app;
}
