const formatter = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 1,
});

export const formatNumber = (value: number): string => formatter.format(value);
