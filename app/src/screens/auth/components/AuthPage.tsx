import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScrollBody } from '../../../components';
import { sizes, spacing } from '../../../theme';

type Props = { bar?: ReactNode; backdrop?: ReactNode; children: ReactNode };

export const AuthPage = ({ bar, backdrop, children }: Props): ReactElement => (
  <Screen maxWidth={sizes.signIn} backdrop={backdrop}>
    {bar}
    <ScrollBody contentContainerStyle={styles.page}>{children}</ScrollBody>
  </Screen>
);

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
