import { tz } from '@date-fns/tz';
import type { Advert } from '@deskhand/core';
import { format } from 'date-fns/format';
import type { Site } from '../../feeds/site';
import { joinPlace, payText } from '../../feeds/advertText';
import { pathOf } from './render';
import type { IconName } from './templates/layout';

type Fact = { icon: IconName; text: string | null };

type AdvertView = Advert & {
  path: string;
  facts: Fact[];
  pay: string;
  publishedOn: string;
};

const employmentWords = {
  full_time: 'Full time',
  part_time: 'Part time',
  contract: 'Contract',
  temp: 'Temporary',
};
const workplaceWords = { on_site: '', hybrid: 'Hybrid', remote: 'Remote' };

export function viewAdvert({ db }: Site, advert: Advert): AdvertView {
  const place = advert.location || joinPlace(advert.city, advert.region);
  const workplace = workplaceWords[advert.workplace];
  const saidAlready = place.toLowerCase().includes(workplace.toLowerCase());
  const facts: Fact[] = [
    { icon: 'firm', text: advert.clientName },
    { icon: 'pin', text: place },
    { icon: 'home', text: saidAlready ? null : workplace },
    { icon: 'clock', text: employmentWords[advert.employmentType] },
  ];
  return {
    ...advert,
    path: pathOf(advert.url),
    facts: facts.filter(({ text }) => text),
    pay: payText(advert).replace(' - ', ' – '),
    publishedOn: format(advert.publishedAt, 'd MMM yyyy', {
      in: tz(db.agency.timeZone),
    }),
  };
}
