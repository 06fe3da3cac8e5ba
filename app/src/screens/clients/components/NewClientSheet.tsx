import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet } from '../../../components';
import { DiscardDialog } from '../../../components/connected';
import { useSubmit } from '../../../hooks';
import { newId } from '../../../services/newId';
import { useClientForm } from '../useClientForm';
import { ClientFields } from './ClientFields';

export type ClientChoice = { id: string; name: string };

type FormProps = { name: string; onAdded: (client: ClientChoice) => void };
type Props = FormProps & { visible: boolean; onClose: () => void };

const NewClientForm = ({
  name,
  onAdded,
  onDirtyChange,
}: FormProps & { onDirtyChange: (isDirty: boolean) => void }): ReactElement => {
  const { t } = useTranslation();
  const form = useClientForm({ name });
  const submit = useSubmit();
  const isDirty = Object.keys(form.changes).length > 0;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const save = (): Promise<void> =>
    form.submit(async values => {
      const client = { ...values, id: newId() };
      const outcome = await submit('createClient', { body: client });
      return outcome.status === 'refused' ? outcome.problem : onAdded(client);
    });

  return (
    <>
      <ClientFields form={form} onSave={save} />
      {form.message ? <Banner hue="bad" message={form.message} /> : null}
      <Button label={t('clients.save')} busy={form.busy} onPress={save} />
    </>
  );
};

/** Adds a client without leaving the form that needs one. */
export const NewClientSheet = ({
  visible,
  onClose,
  ...form
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges(): void {
    setIsConfirming(false);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
      title={t('clients.new')}
    >
      <NewClientForm {...form} onDirtyChange={setIsDirty} />
      <DiscardDialog
        visible={isConfirming}
        onKeep={() => setIsConfirming(false)}
        onDiscard={discardChanges}
      />
    </Sheet>
  );
};
