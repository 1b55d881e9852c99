import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {can} from '@hallkeep/contract';
import type {Route} from '@hallkeep/contract';
import {AppError, notFound, notPermitted, unauthenticated} from '../AppError';
import type {AuditEvent} from '../AppError';
import {scopeIn, write} from '../database/write';
import type {Caller, Services, Session, WorkspaceFacts, Write} from '../scopes';
import type {Handler} from './handle';
import {findStoredReply, fingerprintOf, storeReply} from './idempotency';
import {toJsonSchema} from './jsonSchema';
import type {RawReply} from './rawReply';
import {actorOf, headerOf, paramsOf, readInput} from './readInput';
import type {Input} from './readInput';
import {stripUndeclaredFields} from './stripUndeclaredFields';

export interface Identity {
  session: Session;
  /** Absent for a stranger to the workspace. */
  workspace?: WorkspaceFacts;
  /** Absent unless the membership is active. */
  caller?: Caller;
}

/** What the path of a request needs from the domains that own accounts and the log. */
export interface Gatekeeper {
  identify(
    accessToken: string,
    workspaceId?: string,
  ): Promise<Identity | undefined>;
  logEvent(tx: Write, event: AuditEvent): Promise<void>;
}

const denialOf = (route: Route, entityId?: string): AuditEvent => ({
  action: 'denied',
  entity: (route.path.split('/')[3] ?? 'workspaces').replaceAll('-', '_'),
  entityId,
  details: {attempted: route.summary},
});

/** The path of every request: identify, admit, validate, answer, reply. */
export function registerHandler(
  app: FastifyInstance,
  services: Services,
  gatekeeper: Gatekeeper,
  handler: Handler,
) {
  const {route} = handler;
  const {access} = route;
  const replySchema =
    typeof route.reply === 'object' && toJsonSchema(route.reply.describe());

  async function answer(scope: object, input: Input, reply: FastifyReply) {
    const {params, ...sent} = input;
    const result = await handler.answer(scope, {...params, ...sent});
    if (typeof route.reply === 'string') {
      return result as RawReply;
    }
    return replySchema
      ? reply.serializeInput(result as Record<string, unknown>, replySchema)
      : null;
  }

  async function answerOutsideWorkspace(
    request: FastifyRequest,
    reply: FastifyReply,
    session?: Session,
  ) {
    const input = await readInput(route, request);
    const actor = actorOf(request, session?.userId);
    const scope = {db: services.db, now: services.clock.now(), services};
    return answer({...scope, actor, session}, input, reply);
  }

  async function answerInWorkspace(
    request: FastifyRequest,
    reply: FastifyReply,
    workspace: WorkspaceFacts,
    caller: Caller,
  ) {
    const input = await readInput(route, request);
    const actor = actorOf(request, caller.userId);
    input.parsed = await handler.beforeAnswer?.(
      scopeIn(services, workspace),
      input.file,
      input.body,
    );
    if (route.method === 'GET') {
      const scope = {...scopeIn(services, workspace), actor, caller};
      return answer(scope, input, reply);
    }
    const key = route.method === 'POST' && headerOf(request, 'idempotency-key');
    const keyed = key && {
      workspaceId: workspace.id,
      userId: caller.userId,
      key,
      fingerprint: fingerprintOf(route, input),
    };
    try {
      return await write(services, workspace, actor, async tx => {
        const result = await answer({...tx, caller}, input, reply);
        route.topics?.forEach(topic => tx.announce(topic));
        tx.announce('audit');
        if (keyed) {
          await storeReply(tx.db, keyed, result as string | null);
        }
        return result;
      });
    } catch (error) {
      const stored = keyed && (await findStoredReply(services.db, keyed));
      if (!stored) {
        throw error;
      }
      // The first attempt may have ended between its commit and its notification.
      services.changes.publish(
        (route.topics ?? []).map(topic => ({workspaceId: workspace.id, topic})),
      );
      return stored.reply;
    }
  }

  async function admit(request: FastifyRequest, reply: FastifyReply) {
    if (access === 'public') {
      return answerOutsideWorkspace(request, reply);
    }
    const token = /^Bearer (.+)/i.exec(request.headers.authorization ?? '');
    const {workspaceId, id} = paramsOf(request);
    const identity =
      token?.[1] && (await gatekeeper.identify(token[1], workspaceId));
    if (!identity) {
      throw unauthenticated();
    }
    const {session, workspace, caller} = identity;
    if (access === 'signedIn') {
      return answerOutsideWorkspace(request, reply, session);
    }
    if (!workspace) {
      throw notFound('workspace');
    }
    try {
      if (!caller || (access !== 'anyRole' && !can(caller, access))) {
        throw notPermitted();
      }
      return await answerInWorkspace(request, reply, workspace, caller);
    } catch (error) {
      // An error reply has no serialiser, and `current` is a whole database row.
      if (error instanceof AppError && error.reply.current) {
        error.reply.current = stripUndeclaredFields(route, error.reply.current);
      }
      const event =
        error instanceof AppError &&
        (error.event ?? (error.status === 403 && denialOf(route, id)));
      if (event) {
        // In a transaction of its own, so that the rollback cannot lose it.
        await write(services, workspace, actorOf(request, session.userId), tx =>
          gatekeeper.logEvent(tx, event),
        );
      }
      throw error;
    }
  }

  app.route({
    method: route.method,
    url: route.path,
    async handler(request, reply) {
      const result = await admit(request, reply);
      reply.header('cache-control', 'no-store');
      if (result === null) {
        return reply.code(204).send();
      }
      if (typeof result === 'string') {
        return reply.type('application/json').send(result);
      }
      return reply
        .code(result.status ?? 200)
        .headers({'content-type': String(route.reply), ...result.headers})
        .send(result.body);
    },
  });
}
