/** Created on first use, because loading the locale data would slow every function's cold start. */
let integerFormat: Intl.NumberFormat | undefined;

/** `8000` becomes `8,000`. */
export function formatInteger(value: number): string {
  integerFormat ??= new Intl.NumberFormat('en-US');
  return integerFormat.format(value);
}

/** `100000` becomes `$1,000.00`. `cents` must not be negative. */
export function formatMoney(cents: number): string {
  return `$${formatInteger(Math.floor(cents / 100))}.${String(cents % 100).padStart(2, '0')}`;
}

/** Like `formatMoney`, without `.00` on a whole amount. */
export function formatShortMoney(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}
