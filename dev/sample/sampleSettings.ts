import { stageId, type User } from '../support';

const stageNameByTemplateName: Record<string, string> = {
  'Interview invite': 'Interview',
  'Offer next steps': 'Offer',
};

/** Adds email triggers, careers page settings, a signature, a saved search and a pending invite. */
export async function addSampleSettings(manager: User): Promise<void> {
  const { items: templates } = await manager.call('listTemplates');
  for (const template of templates) {
    const stageName = stageNameByTemplateName[template.name];
    if (stageName) {
      await manager.call('createTrigger', {
        body: {
          event: 'stage_entered',
          targetValue: await stageId(manager, stageName),
          templateId: template.id,
        },
      });
    }
  }
  await manager.call('updateFeedSettings', {
    body: {
      intro:
        'We find engineers, accountants and nurses for good employers across the north of England.',
      linkedInCompanyId: '1234567',
      boardEmail: 'jobs@example.com',
    },
  });
  await manager.call('updateProfile', {
    body: { signature: `${manager.member.name}\n${manager.agency.name}` },
  });
  await manager.call('saveSearch', {
    body: {
      name: 'Java in Leeds',
      criteria: { q: '(java OR kotlin) AND leeds' },
    },
  });
  await manager.call('inviteMember', { body: { email: 'sam@example.com' } });
}
