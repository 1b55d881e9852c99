export const openOrderStatuses = ['placed', 'accepted', 'ready'] as const;

/** In the order of progression. */
export const orderStatuses = [
  ...openOrderStatuses,
  'completed',
  'cancelled',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const isOrderOpen = (status: OrderStatus): boolean =>
  status !== 'completed' && status !== 'cancelled';

/** An open order moves to any later status. Only a refund changes a completed one. */
export const canChangeOrderStatus = (
  from: OrderStatus,
  to: OrderStatus,
): boolean =>
  isOrderOpen(from) && orderStatuses.indexOf(to) > orderStatuses.indexOf(from);
