import { entityNames, type RequestOf, type RouteName } from '@deskhand/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Columns, Divider } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector, useQueue } from '../../../hooks';
import {
  conflictAnswered,
  type Conflict,
} from '../../../redux/slice/outboxSlice';
import { useFieldText } from '../../../hooks/useFieldText';
import { CommandHead } from './CommandHead';
import { LabelledValue } from './LabelledValue';

type Values = Record<string, unknown>;

export const ConflictCard = ({
  conflict,
}: {
  conflict: Conflict;
}): ReactElement => {
  const { t } = useTranslation();
  const { store } = useSyncEngine();
  const queue = useQueue();
  const text = useFieldText();
  const {
    route,
    fields,
    request: { params, body },
  } = conflict;
  const mine = body as Values;
  const theirs: Values | undefined = useAppSelector(({ cache }) =>
    entityNames.map(name => cache[name][params?.id ?? '']).find(Boolean),
  );

  const keepTheirs = (): unknown =>
    store.dispatch(conflictAnswered(conflict.key));
  const restoreMine = async (): Promise<void> => {
    const lost = Object.fromEntries(fields.map(field => [field, mine[field]]));
    if (await queue(route, { params, body: lost } as RequestOf<RouteName>)) {
      keepTheirs();
    }
  };

  return (
    <Card>
      <CommandHead command={conflict} />
      <Banner
        hue="amber"
        icon="sync-alert"
        message={t('sync.conflict.title')}
        detail={t('sync.conflict.detail')}
      />
      {fields.map((field, index) => (
        <Fragment key={field}>
          {index > 0 && <Divider />}
          {theirs && (
            <LabelledValue
              bold
              label={t('sync.conflict.now', {
                field: text.label(field) ?? field,
              })}
              value={text.value(field, theirs[field])}
            />
          )}
          <LabelledValue
            label={t('sync.conflict.mine')}
            value={text.value(field, mine[field])}
          />
        </Fragment>
      ))}
      <Columns>
        <Button
          variant="outline"
          label={t('sync.conflict.useMine')}
          onPress={restoreMine}
        />
        <Button label={t('sync.conflict.keepTheirs')} onPress={keepTheirs} />
      </Columns>
    </Card>
  );
};
