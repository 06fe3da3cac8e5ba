import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, TopBar } from '../../components';
import { useScreens } from '../../navigation/useScreens';
import { BulkEmailForm } from './BulkEmailForm';
import { useBulkEmailSelection } from './useBulkEmailSelection';

const BulkEmailScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { selection, clearSelection } = useBulkEmailSelection();
  const [initialSelection] = useState(selection);

  return initialSelection ? (
    <BulkEmailForm
      selection={initialSelection}
      onSent={() => {
        clearSelection();
        back();
      }}
    />
  ) : (
    <Screen>
      <TopBar onClose={back} />
      <EmptyState
        icon="email-multiple-outline"
        title={t('bulk.email.noneChosen')}
        detail={t('bulk.email.noneChosenDetail')}
      />
    </Screen>
  );
};

export default BulkEmailScreen;
