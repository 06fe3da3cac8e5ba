import { fullName, type Contact } from '@deskhand/core';
import type { ReactElement } from 'react';
import { Avatar, Row } from '../../../components';
import { WaitingMark } from '../../../components/connected';
import { useScreens } from '../../../navigation/useScreens';

type Props = { contact: Contact };

export const ContactRow = ({ contact }: Props): ReactElement => {
  const { openRecord } = useScreens();
  const name = fullName(contact);
  return (
    <Row
      chevron
      title={name}
      subtitle={contact.position ?? contact.email}
      numberOfLines={2}
      leading={<Avatar name={name} />}
      trailing={<WaitingMark id={contact.id} />}
      onPress={() => openRecord('contact', contact.id)}
    />
  );
};
