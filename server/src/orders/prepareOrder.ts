import {
  MAX_AMOUNT_MINOR,
  calculateOrderTotals,
  formatMoney,
  formatNumber,
} from '@hallkeep/contract';
import type {BodyOf, OrderLine, routes} from '@hallkeep/contract';
import {listApplicablePromotions} from '../catalogue/queries';
import {lockCatalogItems} from '../catalogue/stock';
import type {StockChange} from '../catalogue/stock';
import {assertCustomerActive} from '../loyalty/getCustomer';
import {redeemVoucherIssue} from '../loyalty/redeemVoucherIssue';
import {invalidField, notFound, refused} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import type {CallerWrite} from '../platform/scopes';

export type OrderBody = BodyOf<typeof routes.placeOrder>;

/** A member always orders as their own Person; staff may name any customer, or none. */
async function resolveCustomerId(tx: CallerWrite, requestedId?: string | null) {
  const personId = requestedId ?? (isMember(tx) ? tx.caller.personId : null);
  if (personId) {
    await assertCustomerActive(tx, personId);
  } else if (isMember(tx)) {
    throw refused(
      'Your account is not linked to a customer yet. Ask the staff to link it.',
    );
  }
  return personId;
}

/** Locks the items, merges repeated lines, and checks availability. */
async function resolveLines(
  tx: CallerWrite,
  requestedLines: OrderBody['lines'],
) {
  const quantities = new Map<string, number>();
  for (const {itemId, qty} of requestedLines) {
    quantities.set(itemId, (quantities.get(itemId) ?? 0) + qty);
  }
  const items = await lockCatalogItems(tx, [...quantities.keys()]);

  const lines: OrderLine[] = [];
  const stockChanges: StockChange[] = [];
  for (const [itemId, qty] of quantities) {
    const item = items.find(({id}) => id === itemId);
    if (!item) {
      throw notFound('item');
    }
    const {name, priceMinor, stock} = item;
    if (item.status !== 'active') {
      // A member must not learn the name of a draft.
      throw refused(
        `${isMember(tx) ? 'One of these items' : name} is not on sale.`,
        'lines',
      );
    }
    if (stock !== null) {
      if (stock < qty) {
        throw refused(
          stock === 0
            ? `${name} is sold out.`
            : `${name} has only ${formatNumber(stock)} left.`,
          'lines',
        );
      }
      stockChanges.push({itemId, quantity: -qty});
    }
    lines.push({itemId, name, qty, priceMinor});
  }
  return {lines, stockChanges};
}

/** Validates and prices an order, and redeems its voucher. The caller inserts it. */
export async function prepareOrder(tx: CallerWrite, body: OrderBody) {
  const {voucherIssueId, note, expectedTotalMinor} = body;
  const personId = await resolveCustomerId(tx, body.personId);
  const promotions = await listApplicablePromotions(tx);
  const {lines, stockChanges} = await resolveLines(tx, body.lines);
  const voucher = voucherIssueId
    ? await redeemVoucherIssue(tx, voucherIssueId, personId)
    : undefined;

  const totals = calculateOrderTotals(lines, promotions, voucher);
  if (totals.subtotalMinor > MAX_AMOUNT_MINOR) {
    throw invalidField('lines', 'The total of this order is too large.');
  }
  if (
    expectedTotalMinor !== undefined &&
    expectedTotalMinor !== totals.totalMinor
  ) {
    const total = formatMoney(totals.totalMinor, tx.workspace.currency);
    throw refused(`Prices have changed. The total is now ${total}.`);
  }
  return {
    values: {
      ...totals,
      personId,
      voucherIssueId,
      note,
      lines: JSON.stringify(lines),
    },
    stockChanges,
  };
}

export type PreparedOrder = Awaited<ReturnType<typeof prepareOrder>>;
