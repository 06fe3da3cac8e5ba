import type { AnswerOf } from '@deskhand/core';
import countryToCurrency from 'country-to-currency';
import { getCountries } from 'libphonenumber-js/min';

type Choices = AnswerOf<'getAgencyChoices'>;

function named(
  type: 'region' | 'currency',
  codes: string[],
): Choices['country'] {
  const names = new Intl.DisplayNames('en', { type });
  return codes
    .map(value => ({ value, label: names.of(value) ?? value }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

function everydayName(timeZone: string): string | undefined {
  return new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longGeneric',
  })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName')?.value;
}

let choices: Choices | undefined;

/** Phones have no such lists of their own. */
export function getAgencyChoices(): Choices {
  choices ??= {
    country: named('region', getCountries()),
    timeZone: Intl.supportedValuesOf('timeZone').map(value => ({
      value,
      label: value.replaceAll('_', ' '),
      detail: everydayName(value),
    })),
    currency: named('currency', [
      ...new Set(Object.values(countryToCurrency)),
    ]).map(choice => ({ ...choice, detail: choice.value })),
  };
  return choices;
}
