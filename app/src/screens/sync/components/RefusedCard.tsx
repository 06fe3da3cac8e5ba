import type { RouteName } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Columns,
  Dialog,
  FieldError,
  Text,
  type Action,
} from '../../../components';
import { useDesk } from '../../../context/DeskContext';
import { useServerAction } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import type { Command } from '../../../redux/slice/outboxSlice';
import { useFieldText } from '../../timeline/useFieldText';
import { useCommandTitle } from '../useCommandTitle';
import { LabelledValue } from './LabelledValue';

const recordKinds = ['Candidate', 'Contact', 'Client', 'Job'] as const;

/** The kind of record whose form made this command, if one did. */
const formKindOf = (
  route: RouteName,
): (typeof recordKinds)[number] | undefined =>
  recordKinds.find(
    kind => route === `create${kind}` || route === `update${kind}`,
  );

export const RefusedCard = ({
  command,
}: {
  command: Command;
}): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { outbox, call } = useDesk();
  const { run, busy } = useServerAction();
  const text = useFieldText();
  const title = useCommandTitle(command);
  const [discarding, setDiscarding] = useState(false);
  const { key, request, problem } = command;
  const kind = formKindOf(command.route);
  const id = request.params?.id;

  function wayForward(): Action {
    if (kind && id && problem?.code === 'record_deleted') {
      const restore = (): Promise<void> =>
        call(`restore${kind}`, { params: { id } }).then(() =>
          outbox.retry(key),
        );
      return { label: t('sync.restoreAndResend'), onPress: () => run(restore) };
    }
    return kind && problem?.code !== 'server_error'
      ? {
          label: t('common.edit'),
          onPress: () => open(`${kind}Form`, { id, fix: key }),
        }
      : { label: t('common.retry'), onPress: () => outbox.retry(key) };
  }

  return (
    <Card>
      <Text variant="strong">{title}</Text>
      <FieldError message={problem?.message ?? ''} />
      {Object.entries(request.body ?? {}).map(([field, value]) => {
        const label = text.label(field);
        // A new record lists only what was filled in; an edit also shows what it cleared.
        return label && (id || String(value ?? '')) ? (
          <LabelledValue
            key={field}
            label={label}
            value={text.value(field, value)}
          />
        ) : null;
      })}
      <Columns>
        <Button
          variant="quietDanger"
          label={t('sync.discard.confirm')}
          onPress={() => setDiscarding(true)}
        />
        <Button variant="tint" busy={busy} {...wayForward()} />
      </Columns>
      <Dialog
        visible={discarding}
        onClose={() => setDiscarding(false)}
        icon="trash-can-outline"
        hue="bad"
        title={t('sync.discardChange')}
        message={t('sync.discardChangeDetail')}
        actions={[
          {
            label: t('sync.discard.confirm'),
            variant: 'danger',
            onPress: () => outbox.withdraw(key),
          },
        ]}
      />
    </Card>
  );
};
