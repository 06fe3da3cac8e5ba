import type { RecordType } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody, TopBar } from '../../components';
import { ReadFallback } from '../../components/connected';
import type { Read } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';

type Props = { type: RecordType; read: Read<unknown> };

/** The whole screen of a detail or form whose record is loading, not on the device, or gone. */
export const RecordFallback = ({ type, read }: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  return (
    <Screen>
      <TopBar onBack={back} />
      <ScrollBody>
        <ReadFallback
          read={read}
          errorTitle={t(`records.loadFailed.${type}`)}
        />
      </ScrollBody>
    </Screen>
  );
};
