import { findUnfillable, type BodyOf } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict, invalid, notFound } from '../../errors';

type TemplateRow = Rows['templates'];

const maxTemplates = 200;

export async function listTemplates(db: AgencyDb): Promise<TemplateRow[]> {
  const templates = await db.list('templates');
  return templates.sort((a, b) => a.name.localeCompare(b.name));
}

export async function getTemplate(
  db: AgencyDb,
  id: string,
): Promise<TemplateRow> {
  const template = await db.find('templates', id);
  if (!template) {
    throw notFound('This template is no longer available.');
  }
  return template;
}

export async function createTemplate(
  tx: WriteTx,
  fields: BodyOf<'createTemplate'>,
): Promise<TemplateRow> {
  if ((await tx.list('templates')).length >= maxTemplates) {
    throw conflict(
      'too_many_templates',
      `An agency can keep ${maxTemplates} templates. Delete one first.`,
    );
  }
  return tx.insert('templates', fields);
}

export async function updateTemplate(
  tx: WriteTx,
  id: string,
  changes: BodyOf<'updateTemplate'>,
): Promise<TemplateRow> {
  const template = await getTemplate(tx, id);
  for (const { event } of await tx.list('triggers', { templateId: id })) {
    const unfillable = findUnfillable(
      { ...template, ...changes },
      { hasJob: event !== 'candidate_created' },
    );
    if (unfillable) {
      throw invalid(
        changes.subject?.includes(unfillable) ? 'subject' : 'body',
        `A trigger sends this template, and can't fill in {{${unfillable}}}`,
      );
    }
  }
  return tx.update('templates', template, changes);
}

export async function deleteTemplate(
  tx: WriteTx,
  id: string,
): Promise<Record<string, never>> {
  await getTemplate(tx, id);
  if ((await tx.list('triggers', { templateId: id })).length > 0) {
    throw conflict(
      'template_in_use',
      'A trigger sends this template. Change or delete that trigger first.',
    );
  }
  await tx.remove('templates', id);
  return {};
}
