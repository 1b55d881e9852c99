import {getPeriodRange, routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {refundOrder} from './cancelOrder';
import {changeOrderStatus} from './changeOrderStatus';
import {placeOrder, recordCounterSale} from './placeOrder';
import {listOrders, orders} from './queries';
import {listBestSellers} from './salesQueries';
import {updateOrder} from './updateOrder';

const BEST_SELLER_COUNT = 5;

export const ordersDomain: Domain = {
  handlers: [
    handle(routes.listOrders, (scope, {query}) => listOrders(scope, query)),
    handle(routes.getOrder, (scope, {id}) => orders.get(scope, id)),
    handle(routes.placeOrder, (tx, {body}) => placeOrder(tx, body)),
    handle(routes.updateOrder, (tx, {id, body}) => updateOrder(tx, id, body)),
    handle(routes.recordCounterSale, (tx, {body}) =>
      recordCounterSale(tx, body),
    ),
    handle(routes.changeOrderStatus, (tx, {id, body}) =>
      changeOrderStatus(tx, id, body),
    ),
    handle(routes.refundOrder, (tx, {id, body}) =>
      refundOrder(tx, id, body.reason),
    ),
    handle(routes.listBestSellers, async (scope, {query}) => {
      const days = getPeriodRange(query.period ?? '7d', scope.today);
      return {items: await listBestSellers(scope, days, BEST_SELLER_COUNT)};
    }),
  ],
};
