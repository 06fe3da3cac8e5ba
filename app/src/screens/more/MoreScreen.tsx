import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import {
  Avatar,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import { joinDetails } from '../../format';
import { useAppSelector } from '../../hooks';
import { selectAgency, selectMe } from '../../redux/selectors';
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
          <Row
            leading={<Avatar name={me.name} size={52} />}
            title={me.name}
            titleVariant="lead"
            subtitle={`${joinDetails(t(`team.roles.${me.role}`), agency.name)}\n${me.email}`}
          />
        </RowGroup>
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
