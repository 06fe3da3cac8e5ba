// Constructing a formatter is slow on phones, so it waits for the first call.
let formatter: Intl.NumberFormat | undefined;

export function formatNumber(value: number): string {
  formatter ??= new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
  return formatter.format(value);
}
