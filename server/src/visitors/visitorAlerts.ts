import {rolesThatCan} from '@hallkeep/contract';
import type {Visitor} from '@hallkeep/contract';
import {raiseAlert} from '../alerts/raiseAlert';
import type {Write} from '../platform/scopes';
import {getVisibilityDate} from './queries';

const formatAlertBody = ({unitLabel, plate}: Visitor) =>
  [`Visiting ${unitLabel}`, plate].filter(Boolean).join(' · ');

async function findHostPersonIds(tx: Write, visitorId: string) {
  const hosts = await tx.db
    .selectFrom('visitors')
    .innerJoin('residencies', 'residencies.unitId', 'visitors.unitId')
    .select('personId')
    .whereRef('residencies.workspaceId', '=', 'visitors.workspaceId')
    .where('visitors.workspaceId', '=', tx.workspace.id)
    .where('visitors.id', '=', visitorId)
    .where('startsOn', '<=', getVisibilityDate(tx))
    .execute();
  return hosts.map(({personId}) => personId);
}

export const raiseArrivalAlert = async (tx: Write, visitor: Visitor) =>
  raiseAlert(tx, {
    kind: 'visitor_arrived',
    entityId: visitor.id,
    title: `${visitor.name} has arrived`,
    body: formatAlertBody(visitor),
    to: {
      roles: rolesThatCan('property', 'visitors:read'),
      personIds: await findHostPersonIds(tx, visitor.id),
    },
  });

export const raiseExpectedAlert = (tx: Write, visitor: Visitor) =>
  raiseAlert(tx, {
    kind: 'visitor_expected',
    entityId: visitor.id,
    title: `${visitor.name} is expected today`,
    body: formatAlertBody(visitor),
    to: {roles: ['guard']},
  });
