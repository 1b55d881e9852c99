import {logEvent} from '../audit/logEvent';
import {write} from '../platform/database/write';
import type {Actor, CallerScope} from '../platform/scopes';

export type ExportScope = CallerScope & {actor: Actor};

/** Call it before sending the first byte, so that an interrupted download is logged too. */
export const logExport = (
  {services, workspace, actor}: ExportScope,
  fileName: string,
  {id, ...filters}: {id?: string} = {},
) =>
  write(services, workspace, actor, tx =>
    logEvent(tx, {
      action: 'export',
      entity: 'exports',
      entityId: id,
      details: {name: fileName, ...filters},
    }),
  );
