import { gapsFor, type Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, SectionLabel, type Action } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectAgency } from '../../../redux/selectors';
import { selectBoardsOn } from '../selectors';
import { describeGaps } from '../statusText';

type Props = { job: Job; action: Action };

export const BoardRequirements = ({
  job,
  action,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { country } = useAppSelector(selectAgency);
  const boards = useAppSelector(selectBoardsOn);

  return boards.length === 0 ? null : (
    <View>
      <SectionLabel label={t('feeds.advert.boards')} action={action} />
      <RowGroup>
        {boards.map(board => {
          const gaps = gapsFor(board, job, country);
          return (
            <Row
              key={board}
              icon={gaps.length > 0 ? 'alert-outline' : 'check'}
              hue={gaps.length > 0 ? 'amber' : 'good'}
              title={t(`feeds.boards.names.${board}`)}
              subtitle={describeGaps(gaps)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
};
