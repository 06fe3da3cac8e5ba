import type { Candidate, ChoiceField } from '@deskhand/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../format';
import { useRead } from '../../../hooks';
import { useFieldText } from '../../../hooks/useFieldText';

type Props = { candidate: Candidate; field: ChoiceField };

/** Lets an email or a file name wrap at its joints. */
const breakable = (text: string): string => text.replace(/[@_]/g, '\u200b$&');

export function useFieldLabel(): (field: string) => string {
  const { t } = useTranslation();
  const text = useFieldText();
  const own: Record<string, string> = t('merge.fields', {
    returnObjects: true,
  });
  return field => own[field] ?? text.label(field) ?? field;
}

export const FieldValue = ({ candidate, field }: Props): ReactNode => {
  const { t } = useTranslation();
  const text = useFieldText();
  const isResume = field === 'resumeFileId';
  const resumes = useRead(
    'listResumes',
    isResume ? { params: { id: candidate.id } } : undefined,
  );
  const [current] = resumes.data?.items ?? [];
  if (!isResume) {
    return breakable(text.value(field, candidate[field]));
  }
  return current
    ? `${breakable(current.name)}\n${formatDate(current.createdAt)}`
    : t('timeline.fields.resume');
};
