import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {getImage} from './getImage';
import {uploadImage} from './uploadImage';

export const imagesDomain: Domain = {
  handlers: [
    handle(routes.uploadImage, (tx, {file}) => uploadImage(tx, file)),

    handle(routes.getImage, (scope, {id}) => getImage(scope, id)),
  ],
};
