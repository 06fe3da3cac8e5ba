import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  EmptyState,
  Icon,
  Row,
  RowGroup,
} from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { usePagedRead } from '../../../hooks';
import type { ClientChoice } from './NewClientSheet';

type Props = {
  typed: string;
  chosenId: string | undefined;
  onChoose: (client: ClientChoice) => void;
};

export const ClientOptions = ({
  typed,
  chosenId,
  onChoose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const search = usePagedRead(
    'search',
    { query: { q: typed, type: 'clients' } },
    { keepPrevious: true },
  );

  if (search.items.length === 0) {
    return (
      <ReadFallback compact read={search} errorTitle={t('clients.loadFailed')}>
        <EmptyState
          compact
          icon="domain"
          title={t(typed ? 'common.noMatches' : 'clients.empty')}
        />
      </ReadFallback>
    );
  }
  return (
    <>
      <RowGroup role="radiogroup">
        {search.items.map(client => (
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
      {search.hasMore && (
        <Button
          variant="quiet"
          label={t('common.showMore')}
          onPress={search.loadMore}
        />
      )}
    </>
  );
};
