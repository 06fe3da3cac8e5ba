import type { SampleAgency } from '../sample/sampleAgency';

const surnameSuffix = '-Featherstonehaugh de la Santísima Trinidad';
const titleSuffix = ', International Platforms and Regulatory Reporting';

/** Lengthens the sample agency's names. It only appends, so scenes can match a name by its prefix. */
export async function applyLongNames({
  manager,
  jobs,
  candidates,
}: SampleAgency): Promise<void> {
  for (const { id, lastName, title, email } of candidates) {
    await manager.call('updateCandidate', {
      params: { id },
      body: {
        lastName: lastName + surnameSuffix,
        title: title + titleSuffix,
        location: 'Sutton-under-Whitestonecliffe, North Yorkshire',
        otherEmails: [`applications.and.personal.correspondence.${email}`],
        allowDuplicate: true,
      },
    });
  }
  for (const { id, title, clientId, clientName } of jobs) {
    await manager.call('updateJob', {
      params: { id },
      body: { title: title + titleSuffix },
    });
    await manager.call('updateClient', {
      params: { id: clientId },
      body: { name: `${clientName} Holdings (Northern Europe) Limited` },
    });
    const { contacts } = await manager.call('getClientActivity', {
      params: { id },
    });
    for (const contact of contacts) {
      await manager.call('updateContact', {
        params: contact,
        body: { lastName: contact.lastName + surnameSuffix },
      });
    }
  }
  await manager.call('updateProfile', {
    body: { name: manager.member.name + surnameSuffix },
  });
  await manager.call('updateAgency', {
    body: { name: `${manager.agency.name} and Executive Search Partners` },
  });
}
