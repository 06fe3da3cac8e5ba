import { fullName } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, FieldFrame, Icon, Row, RowGroup } from '../../components';
import { useScreens } from '../../navigation/useScreens';
import { useClientContacts } from './useClientContacts';

type Props = {
  label: string;
  hint?: string;
  clientId: string;
  value: string[];
  onChange(contactIds: string[]): void;
  /** Rows above the contacts. */
  children?: ReactNode;
};

/** A multi-select of the contacts of `clientId`. Contacts without an email address are disabled. */
export const ContactChoices = ({
  clientId,
  value,
  onChange,
  children,
  ...frame
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { contacts } = useClientContacts(clientId);

  return (
    <FieldFrame {...frame}>
      <RowGroup>
        {children}
        {contacts.map(({ id, email, position, ...names }) => (
          <CheckboxRow
            key={id}
            title={fullName(names)}
            subtitle={[position, email ?? t('triggers.obstacles.noEmail')]
              .filter(Boolean)
              .join('\n')}
            checked={value.includes(id)}
            disabled={!email && !value.includes(id)}
            onChange={checked =>
              onChange(
                checked ? [...value, id] : value.filter(other => other !== id),
              )
            }
          />
        ))}
        <Row
          leading={<Icon name="plus" size={24} color="brandInk" />}
          title={t('shortlists.addContact')}
          titleColor="brandInk"
          onPress={() => open('ContactForm', { clientId })}
        />
      </RowGroup>
    </FieldFrame>
  );
};
