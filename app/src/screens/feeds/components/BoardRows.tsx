import { boardAccountFields, jobBoards, type AnswerOf } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, SectionLabel, Span } from '../../../components';
import { joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectFeedChoices } from '../selectors';
import { describeLastRead } from '../statusText';

type Overview = AnswerOf<'getFeedOverview'>;
type Props = { overview: Overview | undefined };

const FeedState = ({
  board,
  lastReadAt,
  incomplete,
  count,
}: Overview['boards'][number] & { count: number }): ReactElement => {
  const { t } = useTranslation();
  const settings = useAppSelector(selectFeedChoices);
  const isAccountIncomplete = boardAccountFields[board].some(
    field => !settings[field],
  );
  return (
    <>
      {joinDetails(
        t('feeds.boards.inFeed', { count }),
        describeLastRead(lastReadAt),
      )}
      {isAccountIncomplete && (
        <Span color="amberInk">{`\n${t('feeds.boards.accountIncomplete')}`}</Span>
      )}
      {incomplete.length > 0 && (
        <Span color="amberInk">
          {`\n${t('feeds.boards.incomplete', { count: incomplete.length })}`}
        </Span>
      )}
    </>
  );
};

export const BoardRows = ({ overview }: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const isOn = useAppSelector(selectFeedChoices);

  return (
    <View>
      <SectionLabel label={t('feeds.boards.section')} />
      <RowGroup>
        {jobBoards.map(board => {
          const feed = overview?.boards.find(each => each.board === board);
          return (
            <Row
              key={board}
              chevron
              icon={isOn[board] ? 'rss' : 'rss-off'}
              hue={isOn[board] ? 'teal' : 'slate'}
              title={t(`feeds.boards.names.${board}`)}
              subtitle={
                isOn[board] &&
                overview &&
                feed && <FeedState {...feed} count={overview.boardJobCount} />
              }
              value={isOn[board] ? undefined : t('feeds.boards.off')}
              onPress={() => open('BoardFeed', { board })}
            />
          );
        })}
      </RowGroup>
    </View>
  );
};
