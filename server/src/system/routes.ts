import {sql} from 'kysely';
import {routes} from '@hallkeep/contract';
import {unavailable} from '../platform/AppError';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {describeApi} from './openApi';

let openApiFile: string | undefined;

export const systemDomain: Domain = {
  handlers: [
    handle(routes.health, async ({db}) => {
      await sql`select`.execute(db).catch(() => {
        throw unavailable('The database does not answer.');
      });
      return {healthy: true};
    }),

    handle(routes.openApi, async () => ({
      body: (openApiFile ??= JSON.stringify(describeApi(routes))),
    })),
  ],
};
