import type { Member } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';

export type InviteWay = 'email' | 'code';

/** Makes an address a new code, which replaces any earlier one. */
export function useInvite(): (
  email: string,
  way: InviteWay,
) => Promise<Member> {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  return async (email, way) => {
    const sendEmail = way === 'email';
    const invitee = await call('inviteMember', { body: { email, sendEmail } });
    if (sendEmail) {
      showToast({ message: t('team.inviteOnItsWay') });
    }
    return invitee;
  };
}
