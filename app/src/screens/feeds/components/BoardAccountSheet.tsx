import {
  boardAccountFields,
  errorsIn,
  feedSettingsPatchSchema,
  type JobBoard,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Field, Sheet } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector, useFields } from '../../../hooks';
import { selectFeedChoices } from '../selectors';

type Props = {
  board: JobBoard;
  title: string;
  visible: boolean;
  onClose: () => void;
};

const keypads = { boardEmail: 'email', linkedInCompanyId: 'number' } as const;

export const BoardAccountSheet = ({ board, ...sheet }: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { boardEmail, linkedInCompanyId } = useAppSelector(selectFeedChoices);
  const form = useFields({ boardEmail, linkedInCompanyId }, values =>
    errorsIn(feedSettingsPatchSchema, values),
  );

  const save = (): Promise<void> =>
    form.submit(async () => {
      await call('updateFeedSettings', { body: form.changes });
      sheet.onClose();
    });

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {form.message ? <Banner hue="bad" message={form.message} /> : null}
          <Button label={t('common.save')} busy={form.busy} onPress={save} />
        </>
      }
    >
      {boardAccountFields[board].map(field => (
        <Field
          key={field}
          kind={keypads[field]}
          label={t(`feeds.boards.${field}`)}
          hint={t(`feeds.boards.${field}Hint`)}
          onSubmitEditing={save}
          {...form.text(field)}
        />
      ))}
    </Sheet>
  );
};
