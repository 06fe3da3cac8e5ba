import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Avatar, Button, PickerBox, SearchBox, Sheet } from '../../components';
import { useRecord } from '../../hooks';
import { ClientOptions } from './components/ClientOptions';
import { NewClientSheet, type ClientChoice } from './components/NewClientSheet';

type Props = {
  /** The client's id; empty until one is chosen. */
  value: string | undefined;
  onChange: (clientId: string) => void;
  /** The name of the client that the form opened with, in case the device does not hold it. */
  initialName?: string;
  error?: string;
  hint?: string;
  ref?: Ref<View>;
};

/** Chooses a client by searching, or adds one on the spot. */
export const ClientField = ({
  value,
  onChange,
  initialName,
  ...box
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'choose' | 'new'>();
  const [typed, setTyped] = useState('');
  const [chosenName, setChosenName] = useState(initialName);
  const name = useRecord('client', value).data?.name ?? chosenName;
  const close = (): void => setSheet(undefined);

  function open(): void {
    setTyped('');
    setSheet('choose');
  }

  function choose(client: ClientChoice): void {
    close();
    setChosenName(client.name);
    onChange(client.id);
  }

  return (
    <>
      <PickerBox
        label={t('clients.client')}
        placeholder={t('common.select')}
        text={name}
        leading={name ? <Avatar firm name={name} size={28} /> : null}
        onPress={open}
        {...box}
      />
      <Sheet
        tall
        visible={sheet === 'choose'}
        onClose={close}
        title={t('clients.client')}
        header={
          <SearchBox
            label={t('clients.search')}
            value={typed}
            onChangeText={setTyped}
          />
        }
        footer={
          <Button
            variant="tint"
            icon="plus"
            label={t('clients.new')}
            onPress={() => setSheet('new')}
          />
        }
      >
        <ClientOptions typed={typed} chosenId={value} onChoose={choose} />
      </Sheet>
      <NewClientSheet
        visible={sheet === 'new'}
        onClose={close}
        name={typed.trim()}
        onAdded={choose}
      />
    </>
  );
};
