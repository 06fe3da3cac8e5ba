import { feedRouteOf, jobBoards } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  MetaItem,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionLabel,
  SwitchRow,
  Text,
  TopBar,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector, useRead, useServerAction } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { selectOnline } from '../../redux/selectors';
import { sizes } from '../../theme';
import { BoardAccount } from './components/BoardAccount';
import { CopyBox } from '../../components/connected/CopyBox';
import { selectFeedChoices } from './selectors';
import { usePublicUrl } from './usePublicUrl';
import { describeGaps, describeLastRead } from './statusText';

const BoardFeedScreen = ({
  route: { params },
}: ScreenProps<'BoardFeed'>): ReactElement => {
  const { t } = useTranslation();
  const { back, open } = useScreens();
  const { call } = useSyncEngine();
  const { run } = useServerAction();
  const urlTo = usePublicUrl();
  const online = useAppSelector(selectOnline);
  const board = jobBoards.find(each => each === params.board) ?? jobBoards[0];
  const isOn = useAppSelector(selectFeedChoices)[board];
  const read = useRead('getFeedOverview', {}, { live: true });
  const feed = read.data?.boards.find(each => each.board === board);
  const name = t(`feeds.boards.names.${board}`);
  const contents = isOn
    ? read.data && t('feeds.boards.inFeed', { count: read.data.boardJobCount })
    : t('feeds.boards.offDetail');

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={name} onBack={back} />
      <SyncBanner read={read} />
      <ScrollBody onRefresh={read.reload}>
        <RowGroup>
          <SwitchRow
            icon="rss"
            hue="teal"
            title={t('feeds.boards.switch', { board: name })}
            subtitle={online ? contents : t('common.needsConnection')}
            disabled={!online}
            checked={isOn}
            onChange={checked =>
              run(() =>
                call('updateFeedSettings', { body: { [board]: checked } }),
              )
            }
          />
        </RowGroup>
        <View>
          <SectionLabel label={t('feeds.boards.address')} />
          <Card>
            <CopyBox
              text={urlTo(feedRouteOf[board])}
              label={t('feeds.boards.copy')}
            />
            {feed && (
              <MetaItem
                icon="history"
                label={describeLastRead(feed.lastReadAt)}
              />
            )}
          </Card>
        </View>
        <View>
          <SectionLabel label={t('feeds.boards.howTo')} />
          <Card>
            <Text>{t(`feeds.boards.register.${board}`)}</Text>
            <Text variant="meta" color="inkSoft">
              {t('feeds.boards.caveat', { board: name })}
            </Text>
          </Card>
        </View>
        <BoardAccount board={board} />
        {isOn && feed && feed.incomplete.length > 0 && (
          <View>
            <SectionLabel
              label={t('feeds.boards.incomplete', {
                count: feed.incomplete.length,
              })}
            />
            <RowGroup>
              {feed.incomplete.map(({ id, title, gaps }) => (
                <Row
                  key={id}
                  chevron
                  title={title}
                  subtitle={describeGaps(gaps)}
                  onPress={() => open('Advert', { id })}
                />
              ))}
            </RowGroup>
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default BoardFeedScreen;
