import { maxLineLength } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  Icon,
  Row,
  RowGroup,
} from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { useSearch } from '../../../hooks/search/useSearch';
import type { ClientChoice } from './NewClientSheet';

type Props = {
  typed: string;
  chosenId: string | undefined;
  onChoose: (client: ClientChoice) => void;
};

/** A name such as "Not Just Travel (UK)" is words to look for, not a boolean query. */
const asWords = (typed: string): string =>
  typed
    .slice(0, maxLineLength)
    .split(/[\s()"“”]+/)
    .filter(word => !/^(and|or|not)$/i.test(word))
    .join(' ');

export const ClientOptions = ({
  typed,
  chosenId,
  onChoose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { rows, read, offline } = useSearch({
    q: asWords(typed),
    type: 'clients',
  });

  if (rows.length === 0) {
    return (
      <ReadFallback
        compact
        read={offline ? { ...read, status: 'ready' } : read}
        errorTitle={t('clients.loadFailed')}
      >
        <EmptyState
          compact
          icon="domain"
          title={t(typed || offline ? 'common.noMatches' : 'clients.empty')}
          detail={offline ? t('clients.offlineResults') : undefined}
        />
      </ReadFallback>
    );
  }
  return (
    <>
      {offline && (
        <Banner
          icon="cloud-off-outline"
          message={t('clients.offlineResults')}
        />
      )}
      <RowGroup role="radiogroup">
        {rows.map(client => (
          <Row
            key={client.id}
            role="radio"
            aria-checked={client.id === chosenId}
            selected={client.id === chosenId}
            title={client.name}
            subtitle={client.title}
            leading={<Avatar firm name={client.name} size={36} />}
            trailing={
              client.id === chosenId && <Icon name="check" color="brandInk" />
            }
            onPress={() => onChoose(client)}
          />
        ))}
      </RowGroup>
      {read.hasMore && (
        <Button
          variant="quiet"
          label={t('common.showMore')}
          onPress={read.loadMore}
        />
      )}
    </>
  );
};
