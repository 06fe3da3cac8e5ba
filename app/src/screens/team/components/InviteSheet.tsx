import { accountEmailSchema, errorsIn } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet } from '../../../components';
import { useFields } from '../../../hooks';
import { useInvite, type InviteWay } from '../useInvite';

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
  const invite = useInvite();
  const [way, setWay] = useState<InviteWay>();
  const form = useFields({ email: '' }, values =>
    errorsIn(accountEmailSchema, values),
  );
  const email = form.text('email');

  const inviteBy = (chosen: InviteWay): Promise<void> =>
    form.submit(async values => {
      setWay(chosen);
      onInvited((await invite(values.email, chosen)).id);
    });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('team.invite')}
      footer={
        <>
          <Button
            icon="email-outline"
            label={t('team.emailInvite')}
            busy={form.busy && way === 'email'}
            onPress={() => inviteBy('email')}
          />
          <Button
            variant="outline"
            label={t('team.makeCode')}
            busy={form.busy && way === 'code'}
            onPress={() => inviteBy('code')}
          />
        </>
      }
    >
      <Field
        kind="email"
        label={t('team.theirEmail')}
        hint={t('team.inviteHint')}
        {...email}
        error={email.error ?? form.message}
      />
    </Sheet>
  );
};
