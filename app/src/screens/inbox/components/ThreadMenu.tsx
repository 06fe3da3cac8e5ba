import type { BodyOf, Thread } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useSharing } from '../../../hooks/useSharing';
import { useQueue } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { senderName } from '../../../format/senderName';

type Props = {
  visible: boolean;
  onClose: () => void;
  thread: Thread;
  onChooseLink: () => void;
};

export const ThreadMenu = ({
  thread,
  onChooseLink,
  ...sheet
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { showToast } = useToast();
  const { copy } = useSharing();
  const queue = useQueue();
  const { id, archived, from, links } = thread;

  const update = (body: BodyOf<'updateThread'>): Promise<unknown> =>
    queue('updateThread', { params: { id }, body });

  async function toggleArchived(): Promise<void> {
    if (await update({ archived: !archived })) {
      back();
      showToast({
        message: t(
          archived ? 'inbox.thread.unarchived' : 'inbox.thread.archived',
        ),
        action: {
          label: t('common.undo'),
          onPress: () => update({ archived }),
        },
      });
    }
  }

  return (
    <MenuSheet
      {...sheet}
      title={senderName(thread)}
      items={[
        {
          label: t(
            archived ? 'inbox.thread.unarchive' : 'inbox.thread.archive',
          ),
          icon: archived ? 'inbox-arrow-down-outline' : 'archive-outline',
          onPress: toggleArchived,
        },
        !archived && {
          label: t('inbox.thread.markUnread'),
          icon: 'email-mark-as-unread',
          onPress: () => update({ unread: true }).then(back),
        },
        from !== '' && {
          label: t('inbox.thread.copySender'),
          icon: 'content-copy',
          onPress: () => copy(from),
        },
        {
          label: t('inbox.linking.link'),
          icon: 'link-variant',
          onPress: onChooseLink,
        },
        ...links.map(({ recordType, recordId, name }) => ({
          label: t('inbox.linking.unlink', { name }),
          icon: 'link-variant-off' as const,
          onPress: () =>
            queue('unlinkThread', {
              params: { id },
              body: { recordType, recordId },
            }),
        })),
      ]}
    />
  );
};
