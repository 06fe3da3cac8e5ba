import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../i18n';
import { reportCrash } from '../../services/crashReports';
import { restartApp } from '../../services/restartApp';
import { Screen } from '../layout/Screen';
import { ErrorState } from './ErrorState';

type State = { crashed: boolean };

export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Screen>
        <View style={styles.centre}>
          <ErrorState
            title={i18n.t('sync.crashed')}
            detail={i18n.t('sync.crashedDetail')}
            onRetry={() => restartApp(() => this.setState({ crashed: false }))}
          />
        </View>
      </Screen>
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center' },
});
