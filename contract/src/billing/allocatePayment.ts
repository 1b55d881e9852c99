/** Splits `totalMinor` over `invoices` in order. `remainderMinor` is the excess. */
export function allocatePayment(
  totalMinor: number,
  invoices: {id: string; outstandingMinor: number}[],
) {
  const allocations: {invoiceId: string; amountMinor: number}[] = [];
  let remainderMinor = totalMinor;
  for (const {id, outstandingMinor} of invoices) {
    const amountMinor = Math.min(remainderMinor, outstandingMinor);
    if (amountMinor > 0) {
      allocations.push({invoiceId: id, amountMinor});
      remainderMinor -= amountMinor;
    }
  }
  return {allocations, remainderMinor};
}
