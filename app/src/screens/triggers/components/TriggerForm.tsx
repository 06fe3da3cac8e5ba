import {
  checkTrigger,
  errorsIn,
  triggerEvents,
  triggerFieldsSchema,
  triggerHoldMs,
  triggerMailPerDay,
  triggerStatuses,
  type Trigger,
  type TriggerFields,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Dot,
  MetaItem,
  RowGroup,
  SelectField,
  SwitchRow,
} from '../../../components';
import { FormScreen } from '../../../components/connected';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { useAppSelector, useFields } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectStages } from '../../../redux/selectors';
import { statusHues } from '../../../components/labels/JobStatusPill';
import { stageHue } from '../../../theme/stageHue';
import { TemplatePreview } from '../../templates/components/TemplatePreview';
import { useTemplates } from '../../templates/useTemplates';
import { DeleteTrigger } from './DeleteTrigger';

type Props = { trigger: Trigger | undefined };

const blank: TriggerFields = {
  event: 'stage_entered',
  targetValue: null,
  templateId: '',
  enabled: true,
};

export const TriggerForm = ({ trigger }: Props): ReactElement => {
  const { t } = useTranslation();
  const { open, back } = useScreens();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const { templates } = useTemplates();
  const stages = useAppSelector(selectStages);
  const form = useFields<TriggerFields>(trigger ?? blank, values => ({
    ...errorsIn(triggerFieldsSchema, values),
    ...checkTrigger(
      values,
      templates.find(({ id }) => id === values.templateId),
    ),
  }));
  const { event, enabled, templateId } = form.values;
  const template = templates.find(({ id }) => id === templateId);
  const timing = t(
    event === 'stage_entered'
      ? 'triggers.form.afterMove'
      : 'triggers.form.afterEvent',
    {
      seconds: triggerHoldMs / 1000,
    },
  );

  const save = (): Promise<void> =>
    form.submit(async values => {
      await (trigger
        ? call('updateTrigger', {
            params: { id: trigger.id },
            body: form.changes,
          })
        : call('createTrigger', { body: values }));
      back();
      showToast({ message: t('triggers.form.saved') });
    });

  return (
    <FormScreen
      title={t('triggers.one')}
      form={form}
      saveLabel={t('triggers.form.save')}
      onSave={save}
      actions={trigger && <DeleteTrigger trigger={trigger} />}
    >
      <RowGroup>
        <SwitchRow
          icon="email-fast-outline"
          hue={enabled ? 'brand' : 'slate'}
          title={t(enabled ? 'triggers.form.on' : 'triggers.form.off')}
          subtitle={enabled ? timing : t('triggers.form.nothing')}
          checked={enabled}
          onChange={checked => form.set('enabled', checked)}
        />
      </RowGroup>
      <SelectField
        label={t('triggers.form.when')}
        options={triggerEvents.map(value => ({
          value,
          label: t(`triggers.events.${value}`),
          detail: t(`triggers.eventDetails.${value}`),
        }))}
        value={event}
        onChange={chosen => {
          if (chosen !== event) {
            form.set('event', chosen);
            form.set('targetValue', null);
          }
        }}
      />
      {event === 'stage_entered' && (
        <SelectField
          label={t('triggers.form.stage')}
          placeholder={t('triggers.form.choose')}
          options={stages.map(stage => ({
            value: stage.id,
            label: stage.name,
            leading: <Dot hue={stageHue(stage, stages)} />,
          }))}
          {...form.control('targetValue')}
        />
      )}
      {event === 'job_status_changed' && (
        <SelectField
          label={t('triggers.form.status')}
          placeholder={t('triggers.form.choose')}
          options={triggerStatuses.map(value => ({
            value,
            label: t(`timeline.choices.status.${value}`),
            leading: <Dot hue={statusHues[value]} />,
          }))}
          {...form.control('targetValue')}
        />
      )}
      <SelectField
        label={t('triggers.form.template')}
        placeholder={t('triggers.form.choose')}
        emptyText={t('templates.empty')}
        options={templates.map(({ id, name }) => ({ value: id, label: name }))}
        action={{
          icon: 'plus',
          label: t('templates.new'),
          onPress: () => open('TemplateForm'),
        }}
        {...form.control('templateId')}
      />
      {template && <TemplatePreview template={template} />}
      <MetaItem
        icon="information-outline"
        label={t('triggers.form.rules', { limit: triggerMailPerDay })}
      />
    </FormScreen>
  );
};
