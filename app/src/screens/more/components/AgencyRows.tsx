import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, SectionLabel } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectStages, selectTeam } from '../../../redux/selectors';
import { MailboxRow } from '../../mailbox/components/MailboxRow';

export const AgencyRows = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const team = useAppSelector(selectTeam);
  const stages = useAppSelector(selectStages);

  return (
    <View>
      <SectionLabel label={t('more.agency')} />
      <RowGroup>
        <Row
          chevron
          icon="account-multiple-outline"
          hue="brand"
          title={t('team.title')}
          value={t('more.people', { count: team.length })}
          onPress={() => open('Team')}
        />
        <Row
          chevron
          icon="view-column-outline"
          hue="violet"
          title={t('more.stages')}
          value={String(stages.length)}
          onPress={() => open('Stages')}
        />
        <MailboxRow />
        <Row
          chevron
          icon="email-fast-outline"
          hue="pink"
          title={t('triggers.title')}
          onPress={() => open('Triggers')}
        />
        <Row
          chevron
          icon="text-box-outline"
          hue="teal"
          title={t('templates.title')}
          onPress={() => open('Templates')}
        />
        <Row
          chevron
          icon="rss"
          hue="teal"
          title={t('feeds.title')}
          onPress={() => open('Feeds')}
        />
        <Row
          chevron
          icon="domain"
          hue="slate"
          title={t('agency.title')}
          onPress={() => open('Agency')}
        />
      </RowGroup>
    </View>
  );
};
