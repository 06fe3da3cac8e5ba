import type { Advert } from '@deskhand/core';
import type { Site } from '../site';
import { descriptionHtml, payText } from '../advertText';
import type { XmlTree } from './xml';

const jobTypes = {
  full_time: 'fulltime',
  part_time: 'parttime',
  contract: 'contract',
  temp: 'temporary',
};
const remoteTypes = {
  on_site: '',
  hybrid: 'Hybrid remote',
  remote: 'Fully remote',
};

/** Indeed wants the same elements in every job, empty if need be. */
export function indeedFeed(site: Site, adverts: Advert[]): XmlTree {
  return {
    source: {
      publisher: site.name,
      publisherurl: site.urlTo('getFeed'),
      job: adverts.map(advert => ({
        title: advert.title,
        date: advert.publishedAt,
        referencenumber: advert.id,
        requisitionid: advert.reference,
        url: `${advert.url}?source=Indeed`,
        company: advert.clientName ?? site.name,
        sourcename: site.name,
        city: advert.city,
        state: advert.region,
        country: advert.country ?? '',
        postalcode: advert.postcode,
        email: site.settings.boardEmail ?? site.inboundAddress ?? '',
        description: descriptionHtml(advert),
        salary: payText(advert),
        jobtype: jobTypes[advert.employmentType],
        remotetype: remoteTypes[advert.workplace],
      })),
    },
  };
}
