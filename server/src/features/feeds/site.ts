import { urlOf, type RouteName } from '@deskhand/core';
import type { Backend, Services } from '../../backend';
import { AgencyDb } from '../../db/agencyDb';
import { prepared } from '../../db/prepared';
import type { Rows } from '../../db/tables';
import { notFound } from '../../errors';
import { serializeAgency } from '../members/serializeMembership';
import { getFeedSettings } from './settings';

/** An agency as the public meets it. */
export type Site = {
  db: AgencyDb;
  name: string;
  settings: Rows['feedSettings'];
  /** Null when visitors' mail could not reach it. */
  inboundAddress: string | null;
  /** The full address of one of its public routes. */
  urlTo(route: RouteName, id?: string): string;
};

export const nothingHere = 'There is nothing at this address.';

const selectAgency = prepared((db, { feedToken }: { feedToken: string }) =>
  db.selectFrom('agencies').selectAll().where('feedToken', '=', feedToken),
);

export async function siteOf(db: AgencyDb, services: Services): Promise<Site> {
  const { exposed, inboundDomainIsSet } = services.settings;
  const { name, feedToken, inboundAddress } = serializeAgency(
    services.settings,
    db.agency,
  );
  return {
    db,
    name,
    settings: await getFeedSettings(db),
    inboundAddress: inboundDomainIsSet || !exposed ? inboundAddress : null,
    urlTo: (route, id = '') =>
      services.ownUrl() + urlOf(route, { params: { feedToken, id } }),
  };
}

export async function getSite(
  backend: Backend,
  { feedToken }: { feedToken: string },
): Promise<Site> {
  const [agency] = await selectAgency(backend.database.root, { feedToken });
  if (!agency) {
    throw notFound(nothingHere);
  }
  return siteOf(new AgencyDb(backend.database, agency), backend);
}
