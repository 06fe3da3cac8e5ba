import { fullName, type Candidate } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  EmptyState,
  List,
  Row,
  SearchBox,
  Sheet,
} from '../../components';
import { ReadFallback } from '../../components/connected';
import { joinDetails } from '../../format';
import { useScreens } from '../../navigation/useScreens';
import { spacing } from '../../theme';
import { useSearch } from '../../hooks/search/useSearch';

type Props = { candidate: Candidate; visible: boolean; onClose: () => void };

const OtherCandidates = ({
  candidate,
  onClose,
}: Omit<Props, 'visible'>): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const [q, setQ] = useState(candidate.lastName || candidate.firstName);
  const { rows, read, parsed } = useSearch({ q, type: 'candidates' });

  return (
    <>
      <View style={styles.search}>
        <SearchBox
          label={t('merge.search')}
          value={q}
          onChangeText={setQ}
          error={parsed.problem}
        />
      </View>
      <List
        layout="grouped"
        underDock={false}
        data={rows.filter(({ id }) => id !== candidate.id)}
        onEndReached={read.loadMore}
        renderItem={({ item }) => (
          <Row
            chevron
            leading={<Avatar name={item.name} />}
            title={item.name}
            subtitle={[joinDetails(item.title, item.company), item.email]
              .filter(Boolean)
              .join('\n')}
            onPress={() => {
              onClose();
              open('Merge', { id: candidate.id, otherId: item.id });
            }}
          />
        )}
        ListEmptyComponent={
          <ReadFallback
            compact
            read={read}
            errorTitle={t('merge.searchFailed')}
          >
            <EmptyState
              compact
              icon="magnify"
              title={t('merge.nobodyElse')}
              detail={t('merge.nobodyElseDetail')}
            />
          </ReadFallback>
        }
      />
    </>
  );
};

export const MergeWithSheet = ({
  candidate,
  ...sheet
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      tall
      scroll={false}
      title={t('merge.with')}
      subtitle={fullName(candidate)}
    >
      <OtherCandidates candidate={candidate} onClose={sheet.onClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
