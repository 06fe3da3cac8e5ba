import type { Member } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  FooterBar,
  List,
  Pill,
  Row,
  Screen,
  Text,
  TopBar,
  useLargeText,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useAppSelector, usePagedRead } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectOnline, selectTeam } from '../../redux/selectors';
import type { RootState } from '../../redux/store';
import { sizes } from '../../theme';
import { InviteSheet } from './components/InviteSheet';
import { MemberSheet } from './components/MemberSheet';

const selectTeamAndInvitees = createSelector(
  [selectTeam, (state: RootState) => state.cache.member],
  (team, members) => [
    ...team,
    ...Object.values(members).filter(({ status }) => status === 'invited'),
  ],
);

const StandingPill = ({ member }: { member: Member }): ReactElement => {
  const { t } = useTranslation();
  return member.status === 'invited' ? (
    <Pill hue="amber" label={t('team.invited')} />
  ) : (
    <Pill
      hue={member.role === 'manager' ? 'brand' : 'slate'}
      label={t(`team.roles.${member.role}`)}
    />
  );
};

const TeamScreen = (): ReactElement => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const { back } = useScreens();
  const read = usePagedRead('listMembers', {});
  const people = useAppSelector(selectTeamAndInvitees);
  const online = useAppSelector(selectOnline);
  const [sheet, setSheet] = useState<'invite' | 'member'>();
  const [chosenId, setChosenId] = useState('');
  const chosen = useAppSelector(state => state.cache.member[chosenId]);

  const choose = (id: string): void => {
    setChosenId(id);
    setSheet('member');
  };

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('team.title')} onBack={back} />
      <SyncBanner read={read} />
      <List
        layout="grouped"
        underDock={false}
        data={people}
        onRefresh={read.reload}
        ListEmptyComponent={
          <ReadFallback read={read} errorTitle={t('team.loadFailed')} />
        }
        renderItem={({ item }) => (
          <Row
            leading={<Avatar name={item.name || item.email} />}
            numberOfLines={isLargeText ? undefined : 1}
            title={item.name || item.email}
            subtitle={item.name ? item.email : t('team.notJoined')}
            pill={<StandingPill member={item} />}
            onPress={() => choose(item.id)}
          />
        )}
      />
      <FooterBar>
        {!online && (
          <Text variant="meta" color="inkSoft" centered>
            {t('common.needsConnection')}
          </Text>
        )}
        <Button
          icon="account-plus-outline"
          label={t('team.invite')}
          disabled={!online}
          onPress={() => setSheet('invite')}
        />
      </FooterBar>
      <InviteSheet
        key={chosenId}
        visible={sheet === 'invite'}
        onClose={() => setSheet(undefined)}
        onInvited={choose}
      />
      {chosen && (
        <MemberSheet
          key={chosen.email}
          member={chosen}
          visible={sheet === 'member'}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
};

export default TeamScreen;
