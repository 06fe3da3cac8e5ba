import type { SavedSearch, SearchCriteria } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  IconButton,
  Row,
  RowGroup,
  SectionLabel,
  Sheet,
} from '../../../components';
import { useQueue } from '../../../hooks';
import { useRecentSearches } from '../usePastSearches';
import { QueryText } from './QueryText';

type Props = {
  saved: SavedSearch[];
  visible: boolean;
  onClose: () => void;
  onSearch: (criteria: SearchCriteria) => void;
};

export const PastSearchesSheet = ({
  saved,
  visible,
  onClose,
  onSearch,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const queue = useQueue();
  const { recent, forgetAll } = useRecentSearches();

  function run(criteria: SearchCriteria): void {
    onClose();
    onSearch(criteria);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('search.saved.heading')}
    >
      {saved.length > 0 && (
        <View>
          <SectionLabel label={t('search.saved.savedGroup')} />
          <RowGroup>
            {saved.map(({ id, name, criteria }) => (
              <Row
                key={id}
                icon="bookmark-outline"
                title={name}
                subtitle={
                  criteria.q !== name &&
                  criteria.q && <QueryText typed={criteria.q} />
                }
                numberOfLines={2}
                onPress={() => run(criteria)}
                action={
                  <IconButton
                    icon="trash-can-outline"
                    color="inkSoft"
                    size={20}
                    label={t('search.saved.delete', { name })}
                    onPress={() =>
                      queue('deleteSavedSearch', { params: { id } })
                    }
                  />
                }
              />
            ))}
          </RowGroup>
        </View>
      )}
      {recent.length > 0 && (
        <View>
          <SectionLabel
            label={t('search.saved.recentGroup')}
            action={{
              label: t('common.clear'),
              'aria-label': t('search.saved.clearRecent'),
              onPress: forgetAll,
            }}
          />
          <RowGroup>
            {recent.map(q => (
              <Row
                key={q}
                icon="history"
                title={<QueryText typed={q} />}
                titleVariant="body"
                numberOfLines={2}
                onPress={() => run({ q })}
              />
            ))}
          </RowGroup>
        </View>
      )}
      {saved.length + recent.length === 0 && (
        <EmptyState
          compact
          icon="bookmark-outline"
          title={t('search.saved.none')}
        />
      )}
    </Sheet>
  );
};
