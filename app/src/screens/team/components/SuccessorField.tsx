import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, SelectField } from '../../../components';
import type { Successor } from '../useSuccessor';

export const SuccessorField = ({
  teammates,
  id,
  choose,
}: Successor): ReactElement => {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('team.handOverTo')}
      options={teammates.map(teammate => ({
        value: teammate.id,
        label: teammate.name,
        leading: <Avatar name={teammate.name} size={28} />,
      }))}
      value={id}
      onChange={choose}
    />
  );
};
