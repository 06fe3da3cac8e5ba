import type { Job } from '@deskhand/core';
import { formatMoney } from '../../format';
import { i18n } from '../../i18n';

type Salary = Pick<
  Job,
  'salaryMin' | 'salaryMax' | 'salaryPeriod' | 'currency'
>;

const thousandsSeparator = /[\s,.'](?=\d{3}(\D|$)|\d{2},)/g;

/** "70,000" and "70.000" are 70000, and blank is no amount. What is no number is left for the form to refuse. */
export function readAmount(typed: string): number | null {
  return typed.trim() ? Number(typed.replace(thousandsSeparator, '')) : null;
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
