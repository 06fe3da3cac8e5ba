import { fullName, type Application } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Dialog, MenuSheet, Sheet } from '../../../components';
import { useAppSelector, useQueue } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectUpcomingInterviews } from '../../interviews/selectors';
import { NoteSheet } from '../../notes/NoteSheet';
import { Timeline } from '../../timeline/Timeline';

type Props = { visible: boolean; card: Application; onClose(): void };

/** The Move sheet's menu, and what each of its items opens. */
export const CardMenu = ({ visible, card, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const queue = useQueue();
  const { id, jobId } = card;
  const hasInterview = useAppSelector(
    state => selectUpcomingInterviews(state, card).length > 0,
  );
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
            icon: 'send-outline',
            label: t('shortlists.title'),
            onPress: () => open('Shortlist', { jobId, cardIds: id }),
          },
          {
            icon: 'calendar-plus',
            label: t('interviews.book'),
            onPress: () => open('Interview', { jobId, cardId: id }),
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
          jobId={jobId}
        />
      </Sheet>
      <Dialog
        visible={chosen === 'remove'}
        onClose={close}
        icon="account-remove-outline"
        hue="bad"
        title={t('pipeline.remove.title', { name })}
        message={[
          hasInterview && t('pipeline.remove.cancelsInterview'),
          t('pipeline.remove.message'),
        ]
          .filter(Boolean)
          .join(' ')}
        actions={[
          {
            label: t('common.remove'),
            variant: 'danger',
            onPress() {
              close();
              queue('removeApplication', { params: { id } });
            },
          },
        ]}
      />
    </>
  );
};
