import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {buildAssetReply} from '../platform/web/assets';

export const webDomain: Domain = {
  handlers: [
    handle(routes.getWebAsset, async (_, {name}) => buildAssetReply(name)),
  ],
};
