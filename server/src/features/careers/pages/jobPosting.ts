import type { Advert } from '@deskhand/core';
import type { Site } from '../../feeds/site';
import { countryName, descriptionHtml } from '../../feeds/advertText';

const employmentTypes = {
  full_time: 'FULL_TIME',
  part_time: 'PART_TIME',
  contract: 'CONTRACTOR',
  temp: 'TEMPORARY',
};

function salaryOf(advert: Advert): object | undefined {
  const { salaryMin, salaryMax } = advert;
  return salaryMin === null && salaryMax === null
    ? undefined
    : {
        '@type': 'MonetaryAmount',
        currency: advert.currency,
        value: {
          '@type': 'QuantitativeValue',
          minValue: salaryMin ?? undefined,
          maxValue: salaryMax ?? undefined,
          unitText: advert.salaryPeriod.toUpperCase(),
        },
      };
}

function remoteTermsOf(advert: Advert): object {
  return {
    jobLocationType: 'TELECOMMUTE',
    applicantLocationRequirements: advert.country
      ? { '@type': 'Country', name: countryName(advert) }
      : undefined,
  };
}

/** schema.org data for search engines, as JSON that cannot end the script element around it. */
export function jobPostingJson(site: Site, advert: Advert): string {
  return JSON.stringify({
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    title: advert.title,
    description: descriptionHtml(advert),
    datePosted: advert.publishedAt,
    url: advert.url,
    directApply: true,
    identifier: {
      '@type': 'PropertyValue',
      name: site.name,
      value: advert.reference,
    },
    employmentType: employmentTypes[advert.employmentType],
    hiringOrganization: {
      '@type': 'Organization',
      name: advert.clientName ?? 'confidential',
    },
    jobLocation: {
      '@type': 'Place',
      address: {
        '@type': 'PostalAddress',
        addressLocality: advert.city || undefined,
        addressRegion: advert.region || undefined,
        postalCode: advert.postcode || undefined,
        addressCountry: advert.country ?? undefined,
      },
    },
    ...(advert.workplace === 'remote' && remoteTermsOf(advert)),
    baseSalary: salaryOf(advert),
  }).replaceAll('<', '\\u003c');
}
