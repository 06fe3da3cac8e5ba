import { triggerStatuses, type Stage, type Trigger } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Switch } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector, useServerAction } from '../../../hooks';
import { i18n } from '../../../i18n';
import { useScreens } from '../../../navigation/useScreens';
import { selectOnline, selectStages } from '../../../redux/selectors';
import type { Hue } from '../../../theme';
import { statusHues } from '../../../components/labels/JobStatusPill';
import { stageHue } from '../../../theme/stageHue';

type Props = { trigger: Trigger };

function getTitleAndHue(
  { event, targetValue }: Trigger,
  stages: Stage[],
): { title: string; hue: Hue } {
  const stage = stages.find(({ id }) => id === targetValue);
  const status = triggerStatuses.find(one => one === targetValue);
  if (stage) {
    return {
      title: i18n.t('triggers.movedTo', { stage: stage.name }),
      hue: stageHue(stage, stages),
    };
  }
  if (status) {
    return {
      title: i18n.t('triggers.jobSetTo', {
        status: i18n.t(`timeline.choices.status.${status}`),
      }),
      hue: statusHues[status],
    };
  }
  return { title: i18n.t(`triggers.events.${event}`), hue: 'teal' };
}

export const TriggerRow = ({ trigger }: Props): ReactElement => {
  const { id, templateId } = trigger;
  const { t } = useTranslation();
  const { open } = useScreens();
  const { call } = useSyncEngine();
  const { run } = useServerAction();
  const online = useAppSelector(selectOnline);
  const template = useAppSelector(state => state.cache.template[templateId]);
  const { title, hue } = getTitleAndHue(trigger, useAppSelector(selectStages));

  return (
    <Row
      title={title}
      hue={hue}
      icon="email-fast-outline"
      subtitle={t('triggers.sends', { template: template?.name })}
      onPress={() => open('TriggerForm', { id })}
      action={
        <Switch
          label={t('triggers.switch', { event: title })}
          checked={trigger.enabled}
          disabled={!online}
          onChange={enabled =>
            run(() =>
              call('updateTrigger', { params: { id }, body: { enabled } }),
            )
          }
        />
      }
    />
  );
};
