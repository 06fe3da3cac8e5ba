import type { Advert } from '@deskhand/core';
import type { Site } from '../site';
import { countryName, descriptionHtml, joinPlace } from '../advertText';
import type { XmlTree } from './xml';

const jobTypes = {
  full_time: 'FULL_TIME',
  part_time: 'PART_TIME',
  contract: 'CONTRACT',
  temp: 'CONTRACT',
};
const periods = {
  year: 'YEARLY',
  month: 'MONTHLY',
  day: 'DAILY',
  hour: 'HOURLY',
};

/** LinkedIn takes a range only, and "from" or "up to" is not one. */
function salariesOf(advert: Advert): XmlTree | null {
  const { salaryMin, salaryMax, currency: currencyCode } = advert;
  return salaryMin === null || salaryMax === null
    ? null
    : {
        salary: {
          highEnd: { amount: salaryMax, currencyCode },
          lowEnd: { amount: salaryMin, currencyCode },
          period: periods[advert.salaryPeriod],
          type: 'BASE_SALARY',
        },
      };
}

export function linkedInFeed(site: Site, adverts: Advert[]): XmlTree {
  return {
    source: {
      publisher: site.name,
      publisherUrl: site.urlTo('getFeed'),
      job: adverts.map(advert => ({
        partnerJobId: advert.id,
        // It has to be the name on the LinkedIn page that `companyId` points to.
        company: site.name,
        companyId: site.settings.linkedInCompanyId ?? '',
        title: advert.title,
        description: descriptionHtml(advert),
        applyUrl: `${advert.url}?source=LinkedIn`,
        location: joinPlace(
          advert.city,
          (advert.country === 'US' && advert.region) || countryName(advert),
        ),
        posterEmail: site.settings.boardEmail ?? site.inboundAddress ?? '',
        jobtype: jobTypes[advert.employmentType],
        salaries: salariesOf(advert),
      })),
    },
  };
}
