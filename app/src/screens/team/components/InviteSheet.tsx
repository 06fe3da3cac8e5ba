import { accountEmailSchema, errorsIn } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet } from '../../../components';
import { useDesk } from '../../../context/DeskContext';
import { useFields } from '../../../hooks';

type Props = {
  visible: boolean;
  onClose: () => void;
  onInvited: (memberId: string) => void;
};

export const InviteSheet = ({
  visible,
  onClose,
  onInvited,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useDesk();
  const form = useFields({ email: '' }, values =>
    errorsIn(accountEmailSchema, values),
  );
  const email = form.text('email');

  const invite = (): Promise<void> =>
    form.submit(async body =>
      onInvited((await call('inviteMember', { body })).id),
    );

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('team.invite')}
      footer={
        <Button label={t('team.makeCode')} busy={form.busy} onPress={invite} />
      }
    >
      <Field
        kind="email"
        label={t('team.theirEmail')}
        hint={t('team.inviteHint')}
        {...email}
        error={email.error ?? form.message}
        onSubmitEditing={invite}
      />
    </Sheet>
  );
};
