import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TagField } from '../../../components';
import type { CandidateForm } from '../form';
import { TermsField } from '../../../components/connected/TermsField';

type Props = { form: CandidateForm };

export const SkillsEditor = ({ form }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <TermsField field="skills" {...form.control('skills')} />
      <TagField
        label={t('candidates.fields.languages')}
        placeholder={t('candidates.placeholders.languages')}
        {...form.control('languages')}
      />
    </>
  );
};
