import type { Agency } from '@deskhand/core';
import type { AgencyRow } from '../../db/tables/accounts';
import type { Result } from '../../http/handlers';
import type { Settings } from '../../settings';
import type { MembershipRows } from '../auth/sessions';

export function serializeAgency(settings: Settings, agency: AgencyRow): Agency {
  return {
    ...agency,
    publicUrl: settings.publicUrl ?? null,
    inboundAddress: `${agency.inboundName}@${settings.inboundDomain}`,
  };
}

export function serializeMembership(
  settings: Settings,
  { member, agency }: MembershipRows,
): Result<'createAgency'> {
  return { member, agency: serializeAgency(settings, agency) };
}
