import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SearchBox, Sheet } from '../../../components';
import { ClientOptions } from './ClientOptions';
import { NewClientSheet, type ClientChoice } from './NewClientSheet';

type Props = {
  visible: boolean;
  onClose: () => void;
  title: string;
  chosenId: string | undefined;
  onChoose: (client: ClientChoice) => void;
};

/** Chooses a client by searching, or adds one on the spot. */
export const ClientSheet = ({
  visible,
  onClose,
  title,
  chosenId,
  onChoose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);

  function close(): void {
    setTyped('');
    setAdding(false);
    onClose();
  }

  function choose(client: ClientChoice): void {
    close();
    onChoose(client);
  }

  return (
    <>
      <Sheet
        tall
        visible={visible && !adding}
        onClose={close}
        title={title}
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
            onPress={() => setAdding(true)}
          />
        }
      >
        <ClientOptions typed={typed} chosenId={chosenId} onChoose={choose} />
      </Sheet>
      <NewClientSheet
        visible={visible && adding}
        onClose={() => setAdding(false)}
        name={typed.trim()}
        onAdded={choose}
      />
    </>
  );
};
