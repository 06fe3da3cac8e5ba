import addressparser from 'nodemailer/lib/addressparser';
import type { AgencyDb } from '../../db/agencyDb';
import type { Settings } from '../../settings';
import { findMailbox } from '../mailbox/account';

/** The address that the mail server lets Deskhand send from. */
export function senderAddress({ mailFrom }: Settings): string {
  return addressparser(mailFrom)[0]?.address?.toLowerCase() ?? mailFrom;
}

/** Where replies and bounces go: the best address that somebody reads. */
export async function returnAddress(
  db: AgencyDb,
  settings: Settings,
): Promise<string> {
  if (settings.inboundDomainIsSet) {
    return `${db.agency.inboundName}@${settings.inboundDomain}`;
  }
  return (await findMailbox(db))?.address ?? senderAddress(settings);
}
