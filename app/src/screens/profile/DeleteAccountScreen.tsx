import { namesAgency } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Field,
  FooterBar,
  IconTile,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '../../components';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useAppSelector, useServerAction } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectAgency, selectMe, selectOnline } from '../../redux/selectors';
import { sizes } from '../../theme';
import { ConnectionNeeded } from '../../components/connected';
import { SuccessorField } from '../team/components/SuccessorField';
import { useSuccessor, type Successor } from '../team/useSuccessor';

function standingOf({
  teammates,
  leavesNoManager,
}: Successor): 'alone' | 'lastManager' | 'inTeam' {
  if (teammates.length === 0) {
    return 'alone';
  }
  return leavesNoManager ? 'lastManager' : 'inTeam';
}

const DeleteAccountScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { call, signOut } = useSyncEngine();
  const { open, back } = useScreens();
  const { showToast } = useToast();
  const { run, busy } = useServerAction();
  const online = useAppSelector(selectOnline);
  const agency = useAppSelector(selectAgency);
  const heir = useSuccessor(useAppSelector(selectMe).id);
  const [agencyName, setAgencyName] = useState('');
  const standing = standingOf(heir);
  const say = (part: 'heading' | 'consequence' | 'action'): string =>
    t(`profile.delete.${standing}.${part}`, { agency: agency.name });

  const deleteAccount = async (): Promise<void> => {
    await call('deleteAccount', { body: { agencyName, handOverTo: heir.id } });
    signOut();
    showToast({ message: t('profile.delete.done') });
  };

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('profile.delete.title')} onBack={back} />
      <ScrollBody>
        <ConnectionNeeded />
        <IconTile icon="account-remove-outline" hue="bad" size={64} />
        <Text role="heading" variant="title">
          {say('heading')}
        </Text>
        <Text color="inkSoft">{say('consequence')}</Text>
        {standing === 'inTeam' && <SuccessorField {...heir} />}
        {standing === 'alone' && (
          <Field
            kind="verbatim"
            label={t('profile.delete.typeName', { agency: agency.name })}
            value={agencyName}
            onChangeText={setAgencyName}
          />
        )}
      </ScrollBody>
      <FooterBar>
        {standing === 'lastManager' ? (
          <Button label={say('action')} onPress={() => open('Team')} />
        ) : (
          <Button
            variant="danger"
            label={say('action')}
            busy={busy}
            disabled={
              !online ||
              (standing === 'alone' && !namesAgency(agencyName, agency))
            }
            onPress={() => run(deleteAccount)}
          />
        )}
      </FooterBar>
    </Screen>
  );
};

export default DeleteAccountScreen;
