import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '..';

type Props = { visible: boolean; onKeep: () => void; onDiscard: () => void };

/** Confirms that unsaved form input may be discarded. */
export const DiscardDialog = ({
  visible,
  onKeep,
  onDiscard,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={visible}
      onClose={onKeep}
      icon="pencil-off-outline"
      hue="amber"
      title={t('sync.discard.title')}
      message={t('sync.discard.message')}
      cancelLabel={t('sync.discard.keep')}
      actions={[
        {
          label: t('sync.discard.confirm'),
          variant: 'danger',
          onPress: onDiscard,
        },
      ]}
    />
  );
};
