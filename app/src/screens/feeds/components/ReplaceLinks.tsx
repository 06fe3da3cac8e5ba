import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Row, RowGroup } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { useAppSelector, useServerAction } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';

export const ReplaceLinks = (): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const { run, busy } = useServerAction();
  const online = useAppSelector(selectOnline);
  const [asking, setAsking] = useState(false);

  async function replace(): Promise<void> {
    const replaced = await run(() => call('replaceFeedToken', {}));
    setAsking(false);
    if (replaced) {
      showToast({ message: t('feeds.replace.done') });
    }
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="link-variant-off"
          hue="bad"
          title={t('feeds.replace.label')}
          titleColor="badInk"
          subtitle={!online && t('common.needsConnection')}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="link-variant-off"
        hue="bad"
        title={t('feeds.replace.question')}
        message={t('feeds.replace.consequence')}
        actions={[
          {
            label: t('feeds.replace.confirm'),
            variant: 'danger',
            busy,
            onPress: replace,
          },
        ]}
      />
    </>
  );
};
