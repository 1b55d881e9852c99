import {createContext, useCallback, useContext, useState} from 'react';
import {
  MAX_ORDER_LINES,
  MAX_PAGE_SIZE,
  calculateOrderTotals,
  routes,
} from '@hallkeep/contract';
import type {CatalogItem, Person, VoucherIssue} from '@hallkeep/contract';
import {useRead} from '../../store/queries';
import type {QuantityStepperProps} from './QuantityStepper';

export interface CartLine {
  item: CatalogItem;
  qty: number;
}

interface CartContents {
  lines: CartLine[];
  note: string;
  customer?: Person;
  voucher?: VoucherIssue;
}

const emptyCart: CartContents = {lines: [], note: ''};

/** Removing the last item also clears the customer, so they cannot carry over to the next sale. */
function applyQuantity(
  cart: CartContents,
  item: CatalogItem,
  qty: number,
): CartContents {
  const updatedLines = cart.lines.some(line => line.item.id === item.id)
    ? cart.lines.map(line => (line.item.id === item.id ? {item, qty} : line))
    : [...cart.lines, {item, qty}];
  const lines = updatedLines.filter(line => line.qty > 0);
  return lines.length > 0 ? {...cart, lines} : emptyCart;
}

/** Replaces each line's item with its latest version, so that prices and stock stay current. */
function useCurrentLines(lines: CartLine[]): CartLine[] {
  const ids = lines.map(({item}) => item.id).join(',');
  const {data} = useRead(
    routes.listCatalogItems,
    ids ? {query: {ids, limit: MAX_ORDER_LINES}} : null,
  );
  return lines.map(({item, qty}) => ({
    qty,
    item:
      data?.items.find(
        ({id, version}) => id === item.id && version > item.version,
      ) ?? item,
  }));
}

/** The sale being entered. Its totals are a preview: the server prices the order again. */
export function useCartState() {
  const [contents, setContents] = useState(emptyCart);
  const {customer, voucher, note} = contents;
  const lines = useCurrentLines(contents.lines);
  const promotions = useRead(routes.listPromotions, {
    query: {status: 'running', limit: MAX_PAGE_SIZE},
  });
  const totals = calculateOrderTotals(
    lines.map(({item, qty}) => ({qty, priceMinor: item.priceMinor})),
    promotions.data?.items ?? [],
    voucher,
  );
  const updateContents = (changes: Partial<CartContents>) =>
    setContents(current => ({...current, ...changes}));
  const setQuantity = useCallback(
    (item: CatalogItem, qty: number) =>
      setContents(current => applyQuantity(current, item, qty)),
    [],
  );

  return {
    ...contents,
    lines,
    totals,
    itemCount: lines.reduce((count, {qty}) => count + qty, 0),
    orderBody: {
      lines: lines.map(({item, qty}) => ({itemId: item.id, qty})),
      personId: customer?.id,
      voucherIssueId: voucher?.id,
      note,
      expectedTotalMinor: totals.totalMinor,
    },
    getStepperProps(item: CatalogItem): QuantityStepperProps {
      const qty = lines.find(line => line.item.id === item.id)?.qty ?? 0;
      const isInStock = item.stock === null || qty < item.stock;
      const canAdd = isInStock && (qty > 0 || lines.length < MAX_ORDER_LINES);
      return {item, qty, canAdd, setQuantity};
    },
    setCustomer: (person?: Person) =>
      updateContents({customer: person, voucher: undefined}),
    setVoucher: (issue?: VoucherIssue) => updateContents({voucher: issue}),
    setNote: (text: string) => updateContents({note: text}),
    clearCart: () => setContents(emptyCart),
  };
}

export const CartContext = createContext<ReturnType<
  typeof useCartState
> | null>(null);

export const useCart = () => useContext(CartContext)!;
