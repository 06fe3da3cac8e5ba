import { formatNumber } from './number';

// Intl throws on anything else, and a form may hold a half-typed code.
const CURRENCY_CODE = /^[a-z]{3}$/i;

/** In the device's locale, with cents only if there are any: "£70,000", "£12.50". */
export function formatMoney(amount: number, currency: string): string {
  if (!CURRENCY_CODE.test(currency)) {
    return `${formatNumber(amount)} ${currency}`.trim();
  }
  const digits = Number.isInteger(amount) ? 0 : 2;
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(amount);
}
