import type { Member } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Dialog,
  Row,
  RowGroup,
  Sheet,
  Text,
} from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector, useServerAction } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';
import { useSuccessor } from '../useSuccessor';
import { useInvite } from '../useInvite';
import { SuccessorField } from './SuccessorField';
import { InviteCode } from './InviteCode';

type Props = { member: Member; visible: boolean; onClose: () => void };

type Change = 'promote' | 'demote' | 'remove' | 'revoke';

const looks = {
  promote: { icon: 'shield-account-outline', hue: 'brand' },
  demote: { icon: 'account-outline', hue: 'brand' },
  remove: { icon: 'account-remove-outline', hue: 'bad', titleColor: 'badInk' },
  revoke: { icon: 'email-remove-outline', hue: 'bad', titleColor: 'badInk' },
} as const;

function changesFor({ status, role }: Member): Change[] {
  return status === 'invited'
    ? ['revoke']
    : [role === 'manager' ? 'demote' : 'promote', 'remove'];
}

export const MemberSheet = ({
  member,
  visible,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { run, busy } = useServerAction();
  const online = useAppSelector(selectOnline);
  const heir = useSuccessor(member.id);
  const invite = useInvite();
  const [asked, setAsked] = useState<{ change: Change; open: boolean }>({
    change: 'remove',
    open: false,
  });
  const { change } = asked;
  const name = member.name || member.email;
  const invited = member.status === 'invited';
  const needs = {
    disabled: !online || busy,
    subtitle: online ? undefined : t('common.needsConnection'),
  };

  const ask = (chosen: Change): void => {
    onClose();
    setAsked({ change: chosen, open: true });
  };

  const confirm = async (): Promise<void> => {
    const params = { id: member.id };
    await run(() =>
      change === 'promote' || change === 'demote'
        ? call('changeRole', {
            params,
            body: { role: change === 'promote' ? 'manager' : 'recruiter' },
          })
        : call('removeMember', { params, query: { handOverTo: heir.id } }),
    );
    setAsked({ change, open: false });
  };

  return (
    <>
      <Sheet
        visible={visible}
        onClose={onClose}
        title={invited ? t('team.inviteCode') : name}
        subtitle={member.email}
        leading={<Avatar name={name} size={48} />}
      >
        {invited && <InviteCode invitee={member} onShare={onClose} />}
        {heir.leavesNoManager ? (
          <Text color="inkSoft">{t('team.lastManager')}</Text>
        ) : (
          <RowGroup>
            {invited && (
              <Row
                icon="email-outline"
                hue="sky"
                title={t('team.emailNewCode')}
                {...needs}
                onPress={() => run(() => invite(member.email, 'email'))}
              />
            )}
            {invited && (
              <Row
                icon="refresh"
                hue="slate"
                title={t('team.newCode')}
                {...needs}
                onPress={() => run(() => invite(member.email, 'code'))}
              />
            )}
            {changesFor(member).map(option => (
              <Row
                key={option}
                {...looks[option]}
                title={t(`team.${option}.action`)}
                {...needs}
                onPress={() => ask(option)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
      <Dialog
        visible={asked.open}
        onClose={() => setAsked({ change, open: false })}
        {...looks[change]}
        title={t(`team.${change}.question`, { name })}
        message={t(`team.${change}.consequence`)}
        actions={[
          {
            label: t(`team.${change}.action`),
            variant: looks[change].hue === 'bad' ? 'danger' : 'solid',
            busy,
            onPress: confirm,
          },
        ]}
      >
        {change === 'remove' && <SuccessorField {...heir} />}
      </Dialog>
    </>
  );
};
