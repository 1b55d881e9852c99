import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {checkBooks} from './checkBooks';

export const booksDomain: Domain = {
  handlers: [
    handle(routes.checkBooks, ({db, workspace}) => checkBooks(db, workspace)),
  ],
};
