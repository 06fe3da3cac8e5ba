import { formatNumber } from './number';

// Intl throws on anything else, and a form may hold a half-typed code.
const CURRENCY_CODE = /^[a-z]{3}$/i;

/** Whole units in the device's locale: "£70,000". */
export function formatMoney(amount: number, currency: string): string {
  if (!CURRENCY_CODE.test(currency)) {
    return `${formatNumber(amount)} ${currency}`.trim();
  }
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(amount);
}
