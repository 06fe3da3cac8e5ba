import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, OptionSheet } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectTeam } from '../../../redux/selectors';

type Props = {
  visible: boolean;
  onClose: () => void;
  subtitle?: string;
  value?: string;
  onChange: (ownerId: string) => void;
};

export const OwnerSheet = (sheet: Props): ReactElement => {
  const { t } = useTranslation();
  const team = useAppSelector(selectTeam);
  return (
    <OptionSheet
      {...sheet}
      title={t('records.changeOwner')}
      options={team.map(({ id, name }) => ({
        value: id,
        label: name,
        leading: <Avatar name={name} size={32} />,
      }))}
    />
  );
};
