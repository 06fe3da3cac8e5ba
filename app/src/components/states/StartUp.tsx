import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../layout/Screen';
import { Logo } from '../Logo';
import { ErrorState } from './ErrorState';

type Props = { failed: boolean; onRetry: () => void };

/** Carries on from the launch screen while the device's storage is read. */
export const StartUp = ({ failed, onRetry }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.centre}>
        {failed ? (
          <ErrorState
            title={t('sync.storageFailed')}
            detail={t('sync.storageFailedDetail')}
            onRetry={onRetry}
          />
        ) : (
          <Logo size={80} />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
