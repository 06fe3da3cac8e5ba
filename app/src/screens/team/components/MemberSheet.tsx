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
import { useDesk } from '../../../context/DeskContext';
import { useAppSelector, useServerAction } from '../../../hooks';
import { selectOnline, selectTeam } from '../../../redux/selectors';
import { InviteCode } from './InviteCode';

type Props = { member: Member; visible: boolean; onClose: () => void };

type Change = 'promote' | 'demote' | 'remove' | 'revoke';

const looks = {
  promote: { icon: 'shield-account-outline', hue: 'brand' },
  demote: { icon: 'account-outline', hue: 'brand' },
  remove: { icon: 'account-remove-outline', hue: 'bad' },
  revoke: { icon: 'email-remove-outline', hue: 'bad' },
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
  const { call } = useDesk();
  const { run, busy } = useServerAction();
  const online = useAppSelector(selectOnline);
  const isLastManager = useAppSelector(
    state =>
      !selectTeam(state).some(
        ({ id, role }) => role === 'manager' && id !== member.id,
      ),
  );
  const [asked, setAsked] = useState<{ change: Change; open: boolean }>({
    change: 'remove',
    open: false,
  });
  const { change } = asked;
  const name = member.name || member.email;
  const invited = member.status === 'invited';
  const needs = {
    disabled: !online,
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
        : call('removeMember', { params }),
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
        {isLastManager ? (
          <Text color="inkSoft">{t('team.lastManager')}</Text>
        ) : (
          <RowGroup>
            {invited && (
              <Row
                icon="refresh"
                hue="slate"
                title={t('team.newCode')}
                {...needs}
                onPress={() =>
                  run(() =>
                    call('inviteMember', { body: { email: member.email } }),
                  )
                }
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
      />
    </>
  );
};
