import { fullName } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Row, RowGroup } from '../../components';
import type { Background } from './backgrounds';
import { WarningLines } from './WarningLines';

type Props = {
  visible: boolean;
  onClose: () => void;
  /** Everyone who is about to be added. */
  people: Background[];
  onAdd: (people: Background[]) => void;
};

export const WarningsDialog = ({
  people,
  onAdd,
  ...dialog
}: Props): ReactElement => {
  const { t } = useTranslation();
  const count = people.length;
  const flagged = people.filter(({ warnings }) => warnings.length > 0);
  const clear = people.filter(({ warnings }) => warnings.length === 0);
  const nameOf = (person?: Background): string =>
    person?.candidate
      ? fullName(person.candidate)
      : t('sync.unnamed.candidate');
  const addAll = {
    label: t('jobs.warnings.anyway', { count }),
    onPress: () => onAdd(people),
  };
  const addClear = {
    label: t('jobs.warnings.others', { count: clear.length }),
    onPress: () => onAdd(clear),
  };

  return (
    <Dialog
      {...dialog}
      icon="alert"
      hue="amber"
      title={t('jobs.warnings.question', { count, name: nameOf(people[0]) })}
      message={count === 1 ? people[0]?.warnings.join('\n') : undefined}
      actions={clear.length > 0 ? [addClear, addAll] : [addAll]}
    >
      {count > 1 && (
        <RowGroup>
          {flagged.map(person => (
            <Row key={person.candidateId} title={nameOf(person)}>
              <WarningLines warnings={person.warnings} />
            </Row>
          ))}
        </RowGroup>
      )}
    </Dialog>
  );
};
