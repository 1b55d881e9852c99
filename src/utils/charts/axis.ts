const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 10];
const SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** Round gridline values that span the data and zero, highest first. */
export function ticksFor(values: number[]): number[] {
  const low = Math.min(0, ...values);
  const high = Math.max(low + 2, 0, ...values);
  const half = (high - low) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const step = magnitude * ROUND_STEPS.find(each => each * magnitude >= half)!;
  const first = Math.ceil(high / step);
  const count = first - Math.floor(low / step) + 1;
  return Array.from({length: count}, (_, index) => (first - index) * step);
}

// Hermes on iOS has no compact notation.
export function compactNumber(value: number): string {
  const thousands = Math.max(Math.floor(Math.log10(Math.abs(value)) / 3), 0);
  return `${Number((value / 1000 ** thousands).toFixed(2))}${SUFFIXES[thousands]}`;
}
