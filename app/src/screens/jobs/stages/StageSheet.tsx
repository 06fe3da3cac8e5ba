import {
  errorsIn,
  newStageSchema,
  whyStageIsNeeded,
  type Stage,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Field,
  RowGroup,
  Sheet,
  SwitchRow,
} from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { useAppSelector, useFields, useServerAction } from '../../../hooks';
import { selectStages } from '../../../redux/selectors';

type Props = {
  /** Absent for a new one. */
  stage?: Stage;
  visible: boolean;
  onClose: () => void;
};

export const StageSheet = ({
  stage,
  visible,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const deletion = useServerAction();
  const stages = useAppSelector(selectStages);
  const whyFixed = stage && whyStageIsNeeded(stage, stages);
  const form = useFields(
    {
      name: stage?.name ?? '',
      isTerminal: stage?.isTerminal ?? false,
      isInterview: stage?.isInterview ?? false,
    },
    values => errorsIn(newStageSchema, values),
  );

  const save = (): Promise<void> =>
    form.submit(async body => {
      await (stage
        ? call('updateStage', { params: { id: stage.id }, body: form.changes })
        : call('createStage', { body }));
      onClose();
    });

  async function remove({ id, name }: Stage): Promise<void> {
    if (await deletion.run(() => call('deleteStage', { params: { id } }))) {
      onClose();
      showToast({ message: t('stages.deleted', { name }) });
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(stage ? 'stages.edit' : 'stages.new')}
      footer={
        <>
          {form.message ? <Banner hue="bad" message={form.message} /> : null}
          <Button label={t('stages.save')} busy={form.busy} onPress={save} />
          {stage && (
            <Button
              variant="quietDanger"
              label={t('stages.delete')}
              busy={deletion.busy}
              onPress={() => remove(stage)}
            />
          )}
        </>
      }
    >
      <Field
        label={t('stages.name')}
        autoFocus={!stage}
        onSubmitEditing={save}
        {...form.text('name')}
      />
      <RowGroup>
        <SwitchRow
          title={t('stages.terminal')}
          subtitle={whyFixed ?? t('stages.terminalDetail')}
          disabled={Boolean(whyFixed)}
          checked={form.values.isTerminal}
          onChange={checked => form.set('isTerminal', checked)}
        />
        {!form.values.isTerminal && (
          <SwitchRow
            title={t('stages.interview')}
            subtitle={t('stages.interviewDetail')}
            checked={form.values.isInterview}
            onChange={checked => form.set('isInterview', checked)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
};
