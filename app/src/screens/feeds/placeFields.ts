import type { Job } from '@deskhand/core';

type PlaceFields = Pick<
  Job,
  'workplace' | 'city' | 'region' | 'postcode' | 'country'
>;

export function placeFieldsOf({
  workplace,
  city,
  region,
  postcode,
  country,
}: Job): PlaceFields {
  return { workplace, city, region, postcode, country };
}
