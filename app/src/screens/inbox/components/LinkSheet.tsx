import type { PersonType, SearchRow } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Chip,
  ChipRow,
  EmptyState,
  List,
  Row,
  SearchBox,
  Sheet,
} from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { useToast } from '../../../context/ToastContext';
import { joinDetails } from '../../../format';
import { useQueue } from '../../../hooks';
import { spacing } from '../../../theme';
import { useSearch } from '../../../hooks/search/useSearch';

type Props = { visible: boolean; onClose: () => void; threadId: string };
type Choose = (recordType: PersonType, person: SearchRow) => void;

const People = ({ onChoose }: { onChoose: Choose }): ReactElement => {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [type, setType] = useState<PersonType>('candidate');
  const { rows, read, offline } = useSearch({ q, type: `${type}s` });
  const none = (
    <EmptyState compact icon="magnify" title={t('common.noMatches')} />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchBox
          label={t('inbox.linking.search')}
          value={q}
          onChangeText={setQ}
        />
        <ChipRow wrap>
          {(['candidate', 'contact'] as const).map(choice => (
            <Chip
              key={choice}
              label={t(`inbox.linking.${choice}s`)}
              selected={choice === type}
              onPress={() => setType(choice)}
            />
          ))}
        </ChipRow>
      </View>
      <List
        layout="grouped"
        underDock={false}
        data={rows.filter(row => row.type === type)}
        renderItem={({ item }) => (
          <Row
            leading={<Avatar name={item.name} />}
            title={item.name}
            subtitle={joinDetails(item.title, item.email)}
            onPress={() => onChoose(type, item)}
          />
        )}
        onEndReached={read.loadMore}
        ListEmptyComponent={
          offline ? (
            none
          ) : (
            <ReadFallback
              compact
              read={read}
              errorTitle={t('inbox.linking.loadFailed')}
            >
              {none}
            </ReadFallback>
          )
        }
      />
    </>
  );
};

export const LinkSheet = ({ threadId, ...sheet }: Props): ReactElement => {
  const { t } = useTranslation();
  const queue = useQueue();
  const { showToast } = useToast();

  const link: Choose = async (recordType, { id, name }) => {
    sheet.onClose();
    const body = { recordType, recordId: id };
    if (await queue('linkThread', { params: { id: threadId }, body })) {
      showToast({ message: t('inbox.linking.linked', { name }) });
    }
  };

  return (
    <Sheet tall scroll={false} title={t('inbox.linking.link')} {...sheet}>
      <People onChoose={link} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
