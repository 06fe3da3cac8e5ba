import type { Job } from '@deskhand/core';
import { formatMoney } from '../../format';
import { i18n } from '../../i18n';

type Salary = Pick<
  Job,
  'salaryMin' | 'salaryMax' | 'salaryPeriod' | 'currency'
>;

const thousandsSeparator = /[\s,.'](?=\d{3}(\D|$)|\d{2},)/g;

/** Parses "70,000" and "70.000" as 70000 and "12,50" as 12.5. Returns null for blank `input` and NaN for invalid `input`. */
export function parseAmount(input: string): number | null {
  return input.trim()
    ? Number(input.replace(thousandsSeparator, '').replace(',', '.'))
    : null;
}

/** Formats `amount` for a text input: "70000", "12.50". */
export function formatAmountInput(amount: number | null): string {
  return amount?.toFixed(Number.isInteger(amount) ? 0 : 2) ?? '';
}

function formatRange({
  salaryMin,
  salaryMax,
  currency,
}: Salary): string | undefined {
  const [min, max] = [salaryMin, salaryMax].map(amount =>
    amount === null ? undefined : formatMoney(amount, currency),
  );
  if (min && max) {
    return min === max ? min : `${min}–${max}`;
  }
  return min
    ? i18n.t('jobs.details.from', { amount: min })
    : max && i18n.t('jobs.details.upTo', { amount: max });
}

/** "£70,000–£85,000" or "From £450 a day". */
export function formatSalary(salary: Salary): string | undefined {
  const pay = formatRange(salary);
  return pay && i18n.t(`jobs.details.per.${salary.salaryPeriod}`, { pay });
}
