import type { LinkedPerson } from '@deskhand/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Row, RowGroup } from '../../../components';
import { joinDetails } from '../../../format';
import { useScreens } from '../../../navigation/useScreens';

type RowProps = Omit<ComponentProps<typeof Row>, 'title'> & {
  person: LinkedPerson;
};

export const PersonRow = ({ person, ...row }: RowProps): ReactElement => {
  const { t } = useTranslation();
  const { openRecord } = useScreens();
  const { recordType, recordId, name, detail } = person;
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(t(`inbox.types.${recordType}`), detail)}
      onPress={() => openRecord(recordType, recordId)}
      {...row}
    />
  );
};

export const LinkedPeople = ({
  people,
}: {
  people: LinkedPerson[];
}): ReactElement => (
  <RowGroup>
    {people.map(person => (
      <PersonRow key={person.recordId} chevron person={person} />
    ))}
  </RowGroup>
);
