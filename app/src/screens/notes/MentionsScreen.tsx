import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  EmptyState,
  List,
  Row,
  Screen,
  TopBar,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { formatRelativeTime, joinDetails } from '../../format';
import { useAppSelector, useMemberName } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { NoteText } from './components/NoteText';
import { selectUnreadMentions } from '../../redux/noteSelectors';
import { useNotesForMe } from './useNotesForMe';
import { useOpenNotes } from './useOpenNotes';

const MentionsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const openNotes = useOpenNotes();
  const memberName = useMemberName();
  const read = useNotesForMe();
  const mentions = useAppSelector(selectUnreadMentions);

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('notes.mentions.title')} onBack={back} />
      <SyncBanner />
      <List
        layout="grouped"
        underDock={false}
        data={mentions}
        renderItem={({ item: note }) => (
          <Row
            leading={<Avatar name={memberName(note.authorId)} />}
            title={note.recordName}
            subtitle={joinDetails(
              memberName(note.authorId),
              formatRelativeTime(note.createdAt),
            )}
            onPress={() => openNotes(note)}
          >
            <NoteText
              body={note.body}
              mentions={note.mentions}
              numberOfLines={4}
            />
          </Row>
        )}
        onRefresh={read.reload}
        ListEmptyComponent={
          <ReadFallback read={read} errorTitle={t('notes.mentions.loadFailed')}>
            <EmptyState
              icon="at"
              hue="violet"
              title={t('notes.mentions.empty')}
              detail={t('notes.mentions.emptyDetail')}
            />
          </ReadFallback>
        }
      />
    </Screen>
  );
};

export default MentionsScreen;
