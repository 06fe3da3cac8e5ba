import type { Advert } from '@deskhand/core';

const bullet = /^(?:[-*–]\s+|[•·]\s*)/;
const maxHeadingLength = 60;
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

const escapeHtml = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

/** A description's plain text in the few tags that every board takes. */
export function descriptionHtml({ description }: Advert): string {
  const lines = description
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  const isItem = (index: number): boolean => bullet.test(lines[index] ?? '');
  return lines
    .map((line, index) => {
      const text = escapeHtml(line.replace(bullet, ''));
      if (isItem(index)) {
        const opening = isItem(index - 1) ? '' : '<ul>';
        const closing = isItem(index + 1) ? '' : '</ul>';
        return `${opening}<li>${text}</li>${closing}`;
      }
      const headsList =
        isItem(index + 1) &&
        line.length <= maxHeadingLength &&
        !line.endsWith('.');
      return headsList ? `<p><strong>${text}</strong></p>` : `<p>${text}</p>`;
    })
    .join('\n');
}

function formatPayRange({
  salaryMin,
  salaryMax,
  currency,
}: Advert): string | undefined {
  const amounts = [salaryMin, salaryMax];
  const fractionDigits = amounts.every(amount => Number.isInteger(amount ?? 0))
    ? 0
    : 2;
  const [min, max] = amounts.map(amount =>
    amount?.toLocaleString('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
  );
  if (min && max) {
    return min === max ? min : `${min} - ${max}`;
  }
  return min ? `From ${min}` : max && `Up to ${max}`;
}

/** "£70,000 - £85,000 per year", which is the form that Indeed reads, or nothing. */
export function payText(advert: Advert): string {
  const range = formatPayRange(advert);
  return range ? `${range} per ${advert.salaryPeriod}` : '';
}

export function countryName({ country }: Advert): string {
  return (country && countryNames.of(country)) ?? '';
}

export function joinPlace(...parts: string[]): string {
  return parts.filter(Boolean).join(', ');
}
