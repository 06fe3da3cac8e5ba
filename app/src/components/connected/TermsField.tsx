import type { TermField } from '@deskhand/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TagField } from '../fields/TagField';
import { useTerms } from '../../hooks/useTerms';

type Props = Omit<ComponentProps<typeof TagField>, 'label'> & {
  field: TermField;
};

/** Skills or tags, completed from those that the agency already uses. */
export const TermsField = ({ field, ...input }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <TagField
      label={t(`candidates.fields.${field}`)}
      placeholder={t(`candidates.placeholders.${field}`)}
      suggestions={useTerms(field, input.value.at(-1))}
      {...input}
    />
  );
};
