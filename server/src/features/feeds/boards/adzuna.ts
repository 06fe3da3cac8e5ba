import type { Advert } from '@deskhand/core';
import type { Site } from '../site';
import { descriptionHtml, joinPlace, payText } from '../advertText';
import type { XmlTree } from './xml';

function payOf(advert: Advert): XmlTree {
  const salary = payText(advert);
  return salary
    ? {
        salary,
        salary_min: advert.salaryMin,
        salary_max: advert.salaryMax,
        salary_currency: advert.currency,
        salary_frequency: advert.salaryPeriod,
      }
    : {};
}

function contractOf({ employmentType }: Advert): XmlTree {
  return employmentType === 'full_time' || employmentType === 'part_time'
    ? { contract_type: 'permanent', contract_time: employmentType }
    : { contract_type: 'contract' };
}

export function adzunaFeed(_site: Site, adverts: Advert[]): XmlTree {
  return {
    jobs: {
      job: adverts.map(advert => ({
        title: advert.title,
        id: advert.id,
        description: descriptionHtml(advert),
        url: `${advert.url}?source=Adzuna`,
        location: joinPlace(advert.city, advert.region),
        country: advert.country ?? '',
        postcode: advert.postcode || null,
        // Adzuna wants the employer here, never the agency.
        company: advert.clientName,
        date: advert.publishedAt,
        ...payOf(advert),
        ...contractOf(advert),
      })),
    },
  };
}
