import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {defineJob} from '../platform/jobs/defineJob';
import {confirmSeal} from './confirmSeal';
import {sealAuditLog} from './sealAuditLog';
import {verifyHistory} from './verifyHistory';

export const sealsDomain: Domain = {
  jobs: [
    defineJob({name: 'seal_audit_log', intervalMs: 1000, run: sealAuditLog}),
  ],
  handlers: [
    handle(routes.verifyHistory, async ({services, workspace}, {query}) => {
      await sealAuditLog(services);
      return verifyHistory(services, workspace.id, query);
    }),

    handle(routes.confirmSeal, async (scope, {body}) => ({
      match: await confirmSeal(scope, body.code),
    })),
  ],
};
