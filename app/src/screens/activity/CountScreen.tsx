import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  IconTile,
  Row,
  RowGroup,
  Screen,
  Text,
  TopBar,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import { formatNumber, joinDetails } from '../../format';
import { useMemberName, usePagedRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { formatDays } from './activityFilter';
import { Feed } from './components/Feed';
import { totalOf } from './totalOf';

/** The entries behind one number of the Activity table. */
const CountScreen = ({
  route: { params: query },
}: ScreenProps<'ActivityCount'>): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const memberName = useMemberName();
  const read = usePagedRead('listActivity', { query }, { live: true });
  const { recruiter, tally, from, to } = query;
  const name = recruiter ? memberName(recruiter) : t('activity.allRecruiters');
  const previous = read.data?.previous;

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t(`activity.tallies.${tally}`)} onBack={back} />
      <SyncBanner read={read.data && read} />
      <Feed
        read={read}
        header={
          read.data && (
            <RowGroup>
              <Row
                leading={
                  recruiter ? (
                    <Avatar name={name} />
                  ) : (
                    <IconTile
                      round
                      icon="account-multiple-outline"
                      hue="brand"
                      size={40}
                    />
                  )
                }
                title={name}
                subtitle={joinDetails(
                  from && to && formatDays({ from, to }),
                  previous &&
                    t('activity.before', {
                      before: formatNumber(totalOf(previous, tally)),
                    }),
                )}
                trailing={
                  <Text variant="title">
                    {formatNumber(totalOf(read.data, tally))}
                  </Text>
                }
              />
            </RowGroup>
          )
        }
      />
    </Screen>
  );
};

export default CountScreen;
