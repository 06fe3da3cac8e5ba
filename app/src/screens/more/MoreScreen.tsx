import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import {
  Avatar,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import { joinDetails } from '../../format';
import { useAppSelector } from '../../hooks';
import { ScreenRow } from '../../navigation/ScreenRow';
import { selectAgency, selectMe } from '../../redux/selectors';
import { FirstSteps } from '../agency/FirstSteps';
import { AgencyRows } from './components/AgencyRows';
import { AppRows } from './components/AppRows';
import { SignOutRow } from './components/SignOutRow';

const MoreScreen = (): ReactElement => {
  const { t } = useTranslation();
  const me = useAppSelector(selectMe);
  const agency = useAppSelector(selectAgency);

  return (
    <Screen>
      <TopBar tab title={t('tabs.More')} />
      <SyncBanner />
      <ScrollBody underDock>
        <RowGroup>
          <ScreenRow
            leading={<Avatar name={me.name} size={52} />}
            title={me.name}
            titleVariant="lead"
            subtitle={joinDetails(t(`team.roles.${me.role}`), agency.name)}
            screen="Profile"
          />
          <ScreenRow
            icon="calendar-clock-outline"
            hue="amber"
            title={t('notes.followUps.title')}
            screen="FollowUps"
          />
        </RowGroup>
        <FirstSteps />
        {me.role === 'manager' && <AgencyRows />}
        <AppRows />
        <SignOutRow />
        <Text variant="meta" color="inkSoft" centered>
          {t('more.version', { version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
};

export default MoreScreen;
