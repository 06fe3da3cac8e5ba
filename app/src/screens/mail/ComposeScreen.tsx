import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  FooterBar,
  IconButton,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useAppSelector } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { selectOnline } from '../../redux/selectors';
import { sizes } from '../../theme';
import { UploadStatus } from '../files/components/UploadStatus';
import { AttachedFiles } from './components/AttachedFiles';
import { RecipientFields } from './components/RecipientFields';
import { MessageFields } from './components/MessageFields';
import { blankDraft, draftName, isWorthKeeping, selectDrafts } from './drafts';
import { useAttaching } from './useAttaching';
import { useMailDraft } from './useMailDraft';

const ComposeScreen = ({
  route: { params },
}: ScreenProps<'Compose'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { back } = useScreens();
  const { store } = useSyncEngine();
  const { showToast } = useToast();
  const online = useAppSelector(selectOnline);
  const name = params?.draft ?? draftName('new');
  const writing = useMailDraft(name, blankDraft);
  const upload = useAttaching(writing);
  const { draft, errors } = writing;
  const uploading = upload.transfer !== undefined;

  const leave = useEffectEvent(() => {
    if (selectDrafts(store.getState()).some(({ id }) => id === name)) {
      showToast({ tone: 'info', message: t('mail.draft.saved') });
    } else {
      writing.discard();
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => leave()),
    [navigation],
  );

  async function send(): Promise<void> {
    if (!uploading && (await writing.send())) {
      back();
    }
  }

  function discard(): void {
    const onPress = writing.discard();
    back();
    showToast({
      message: t('mail.draft.discarded'),
      action: { label: t('common.undo'), onPress },
    });
  }

  const otherTitle = draft.forwardId ? 'mail.forward' : 'mail.new';

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar
        title={t(draft.replyToId ? 'mail.reply' : otherTitle)}
        onClose={back}
      >
        {isWorthKeeping(draft) && (
          <IconButton
            icon="trash-can-outline"
            label={t('mail.draft.discard')}
            onPress={discard}
          />
        )}
        <IconButton
          icon="paperclip"
          label={t('mail.attach')}
          disabled={!online || uploading}
          onPress={upload.pick}
        />
      </TopBar>
      <SyncBanner />
      <ScrollBody>
        <RecipientFields writing={writing} />
        <MessageFields writing={writing} onSend={send} />
      </ScrollBody>
      <FooterBar>
        <AttachedFiles
          ids={draft.attachmentIds}
          onChange={attachmentIds => writing.change({ attachmentIds })}
        />
        <UploadStatus upload={upload} />
        {errors.attachmentIds ? (
          <Banner hue="bad" message={errors.attachmentIds} />
        ) : null}
        <Button
          icon="send"
          label={t('mail.send')}
          disabled={uploading}
          onPress={send}
        />
      </FooterBar>
    </Screen>
  );
};

export default ComposeScreen;
