import type { SearchRow } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  keepFocusProps,
  matchesTyped,
  Row,
  RowGroup,
} from '../../../components';
import { useSearch } from '../../../hooks/search/useSearch';

type Props = { typed: string; onChoose: (address: string) => void };

const offersOfEachType = 3;

/** The candidates and contacts whose name or address fits what is being typed. */
export const RecipientOffers = ({ typed, onChoose }: Props): ReactElement => {
  const { t } = useTranslation();
  // Search reads capitals and punctuation as operators.
  const q = typed.toLowerCase().replace(/[":()*]/g, ' ');
  const fitting = ({ rows }: { rows: SearchRow[] }): SearchRow[] =>
    rows
      .filter(({ name, email }) => email && matchesTyped(`${name} ${email}`, q))
      .slice(0, offersOfEachType);
  const people = [
    ...fitting(useSearch({ q, type: 'candidates' })),
    ...fitting(useSearch({ q, type: 'contacts' })),
  ];

  return (
    <RowGroup>
      {people.map(({ id, type, name, email }) => (
        <Row
          key={id}
          leading={<Avatar name={name} size={36} />}
          title={name}
          subtitle={email}
          numberOfLines={1}
          value={t(`inbox.types.${type === 'contact' ? type : 'candidate'}`)}
          onPress={() => onChoose(email ?? '')}
          {...keepFocusProps}
        />
      ))}
    </RowGroup>
  );
};
