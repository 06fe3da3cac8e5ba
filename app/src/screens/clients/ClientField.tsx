import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, PickerBox } from '../../components';
import { useRecord } from '../../hooks';
import { ClientSheet } from './components/ClientSheet';

type Props = {
  /** The client's id; empty until one is chosen. */
  value: string | undefined;
  onChange: (clientId: string) => void;
  /** The name of the client that the form opened with, in case the device does not hold it. */
  initialName?: string;
  error?: string;
  ref?: Ref<{ focus(): void }>;
};

export const ClientField = ({
  value,
  onChange,
  initialName,
  ...box
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const [chosenName, setChosenName] = useState(initialName);
  const name = useRecord('client', value).data?.name ?? chosenName;

  return (
    <>
      <PickerBox
        label={t('clients.client')}
        placeholder={t('common.select')}
        text={name}
        leading={name ? <Avatar firm name={name} size={28} /> : null}
        onPress={() => setChoosing(true)}
        {...box}
      />
      <ClientSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('clients.client')}
        chosenId={value}
        onChoose={client => {
          setChosenName(client.name);
          onChange(client.id);
        }}
      />
    </>
  );
};
