import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, SectionLabel } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { ScreenRow } from '../../../navigation/ScreenRow';
import { selectStages, selectTeam } from '../../../redux/selectors';
import { MailboxRow } from '../../mailbox/components/MailboxRow';

export const AgencyRows = (): ReactElement => {
  const { t } = useTranslation();
  const team = useAppSelector(selectTeam);
  const stages = useAppSelector(selectStages);

  return (
    <View>
      <SectionLabel label={t('more.agency')} />
      <RowGroup>
        <ScreenRow
          icon="account-multiple-outline"
          hue="brand"
          title={t('team.title')}
          value={t('more.people', { count: team.length })}
          screen="Team"
        />
        <ScreenRow
          icon="view-column-outline"
          hue="violet"
          title={t('more.stages')}
          value={String(stages.length)}
          screen="Stages"
        />
        <MailboxRow />
        <ScreenRow
          icon="email-fast-outline"
          hue="pink"
          title={t('triggers.title')}
          screen="Triggers"
        />
        <ScreenRow
          icon="text-box-outline"
          hue="teal"
          title={t('templates.title')}
          screen="Templates"
        />
        <ScreenRow
          icon="rss"
          hue="teal"
          title={t('feeds.title')}
          screen="Feeds"
        />
        <ScreenRow
          icon="domain"
          hue="slate"
          title={t('agency.title')}
          screen="Agency"
        />
      </RowGroup>
    </View>
  );
};
