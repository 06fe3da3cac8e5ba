import { blankCandidate } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, SectionLabel } from '../../../components';
import { ChoiceRow } from '../components/ChoiceRow';
import { useDetailText } from '../../../hooks/useDetailText';
import { isBlank } from './formValues';
import type { CandidateForm } from './useCandidateForm';

type Props = { form: CandidateForm };

const extraFields = [
  'employer',
  'employments',
  'education',
  'languages',
  'links',
  'otherEmails',
  'otherPhones',
] as const;

/** What a resume gave beyond the short form, so that nothing is saved unseen. */
export const ResumeExtras = ({ form }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const textOf = useDetailText();
  const { filled, doubtAbout } = form.review;
  const rows = extraFields.flatMap(field => {
    const value = filled[field];
    return value ? (
      <ChoiceRow
        key={field}
        label={t(`candidates.fields.${field}`)}
        doubt={doubtAbout(field)}
        checked={!isBlank(form.values[field])}
        onChange={keep => form.set(field, keep ? value : blankCandidate[field])}
      >
        {textOf(field, value)}
      </ChoiceRow>
    ) : (
      []
    );
  });

  return rows.length === 0 ? null : (
    <View>
      <SectionLabel label={t('candidates.review.extras')} />
      <RowGroup>{rows}</RowGroup>
    </View>
  );
};
