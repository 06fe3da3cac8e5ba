import { fullName, type Application } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Dialog, MenuSheet, Sheet } from '../../../components';
import { useQueue } from '../../../hooks';
import { NoteSheet } from '../../notes/NoteSheet';
import { Timeline } from '../../timeline/Timeline';

type Props = { visible: boolean; card: Application; onClose(): void };

/** The Move sheet's menu, and what each of its items opens. */
export const CardMenu = ({ visible, card, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const queue = useQueue();
  const [chosen, setChosen] = useState<'note' | 'history' | 'remove'>();
  const close = (): void => setChosen(undefined);
  const name = fullName(card.candidate);
  const avatar = <Avatar name={name} size={44} />;

  return (
    <>
      <MenuSheet
        visible={visible}
        onClose={onClose}
        leading={avatar}
        title={name}
        items={[
          {
            icon: 'comment-plus-outline',
            label: t('pipeline.sheet.addNote'),
            onPress: () => setChosen('note'),
          },
          {
            icon: 'history',
            label: t('pipeline.sheet.history'),
            onPress: () => setChosen('history'),
          },
          {
            icon: 'account-remove-outline',
            danger: true,
            label: t('pipeline.sheet.remove'),
            onPress: () => setChosen('remove'),
          },
        ]}
      />
      <NoteSheet
        visible={chosen === 'note'}
        onClose={close}
        recordType="candidate"
        recordId={card.candidateId}
        name={name}
      />
      <Sheet
        tall
        scroll={false}
        visible={chosen === 'history'}
        onClose={close}
        leading={avatar}
        title={t('pipeline.sheet.history')}
        subtitle={name}
      >
        <Timeline
          recordType="candidate"
          recordId={card.candidateId}
          jobId={card.jobId}
        />
      </Sheet>
      <Dialog
        visible={chosen === 'remove'}
        onClose={close}
        icon="account-remove-outline"
        hue="bad"
        title={t('pipeline.remove.title', { name })}
        message={t('pipeline.remove.message')}
        actions={[
          {
            label: t('common.remove'),
            variant: 'danger',
            onPress() {
              close();
              queue('removeApplication', { params: { id: card.id } });
            },
          },
        ]}
      />
    </>
  );
};
