import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollBody, TopBar } from '../../components';
import { ReadFallback } from '../../components/connected';
import { useAppSelector, useRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { TriggerForm } from './components/TriggerForm';

const TriggerFormScreen = ({
  route: { params },
}: ScreenProps<'TriggerForm'>): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const id = params?.id;
  const read = useRead('listTriggers', id ? {} : undefined);
  const trigger = useAppSelector(state => state.cache.trigger[id ?? '']);

  return id && !trigger ? (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('triggers.one')} onClose={back} />
      <ScrollBody>
        <ReadFallback read={read} errorTitle={t('triggers.loadFailed')}>
          <EmptyState
            icon="email-off-outline"
            hue="slate"
            title={t('triggers.gone')}
          />
        </ReadFallback>
      </ScrollBody>
    </Screen>
  ) : (
    <TriggerForm trigger={trigger} />
  );
};

export default TriggerFormScreen;
