import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow, TagField } from '../../../components';
import type { CandidateForm } from '../form';
import { EmailAndPhone } from '../form/EmailAndPhone';

type Props = { form: CandidateForm };

// A phone keypad has neither a comma nor Return, one of which ends an entry.
const lists = [
  { field: 'otherEmails', kind: 'email' },
  { field: 'otherPhones', kind: 'verbatim' },
  { field: 'links', kind: 'url' },
] as const;

export const ContactEditor = ({ form }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <EmailAndPhone form={form} next="otherEmails" />
      {lists.map(({ field, kind }) => (
        <TagField
          key={field}
          kind={kind}
          label={t(`candidates.fields.${field}`)}
          placeholder={t(`candidates.placeholders.${field}`)}
          {...form.control(field)}
        />
      ))}
      <RowGroup>
        <SwitchRow
          title={t('candidates.fields.doNotContact')}
          subtitle={t('candidates.doNotContact.effect')}
          checked={form.values.doNotContact}
          onChange={on => form.set('doNotContact', on)}
        />
      </RowGroup>
    </>
  );
};
