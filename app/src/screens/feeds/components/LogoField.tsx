import { logoLimits } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FieldFrame,
  IconButton,
  IconTile,
  Row,
  RowGroup,
} from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector, useServerAction } from '../../../hooks';
import { pickFiles } from '../../../services/files/filePicker';
import { sendFile } from '../../files/sendFile';
import { selectFeedChoices } from '../selectors';
import { AgencyMark, markSize } from './AgencyMark';

type Props = {
  value: string | null;
  onChange: (fileId: string | null) => void;
  error: string | undefined;
};

export const LogoField = ({ value, onChange, error }: Props): ReactElement => {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const { run, busy } = useServerAction();
  const saved = useAppSelector(selectFeedChoices).logoFileId;
  const [picked, setPicked] = useState<{ name: string; fits: boolean }>();

  async function pickAndUpload(): Promise<void> {
    const [file] = await pickFiles({ kinds: ['image'] });
    if (!file) {
      return;
    }
    const stored =
      file.size <= logoLimits.bytes && (await sendFile(syncEngine, file));
    const fits = stored && logoLimits.mimes.includes(stored.mime);
    setPicked({ name: file.name, fits });
    if (fits) {
      onChange(stored.id);
    }
  }

  const prompt = t(value ? 'feeds.look.changeLogo' : 'feeds.look.addLogo');
  return (
    <FieldFrame
      label={t('feeds.look.logo')}
      error={picked?.fits === false ? logoLimits.message : error}
    >
      <RowGroup>
        <Row
          leading={
            value && value === saved ? (
              <AgencyMark />
            ) : (
              <IconTile
                icon={value ? 'check' : 'image-plus-outline'}
                hue={value ? 'good' : 'brand'}
                size={markSize}
              />
            )
          }
          title={busy ? t('feeds.look.uploading') : prompt}
          subtitle={
            value && picked?.fits ? picked.name : t('feeds.look.logoHint')
          }
          disabled={busy}
          onPress={() => run(pickAndUpload)}
          action={
            value && (
              <IconButton
                icon="close"
                size={20}
                color="inkSoft"
                label={t('feeds.look.removeLogo')}
                onPress={() => onChange(null)}
              />
            )
          }
        />
      </RowGroup>
    </FieldFrame>
  );
};
