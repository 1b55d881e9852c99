import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {deleteJoinCode, getJoinCode, replaceJoinCode} from './joinCodes';
import {joinWorkspace} from './joinWorkspace';

export const joiningDomain: Domain = {
  handlers: [
    handle(routes.getJoinCode, getJoinCode),
    handle(routes.createJoinCode, replaceJoinCode),
    handle(routes.deleteJoinCode, deleteJoinCode),
    handle(routes.joinWorkspace, (scope, {body}) => joinWorkspace(scope, body)),
  ],
};
