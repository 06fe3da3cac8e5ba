import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { formatRelativeTime } from '../../../format';
import type { Command } from '../../../redux/slice/outboxSlice';
import { useCommandTitle } from '../useCommandTitle';

/** What was done and when, with any controls beside it. */
export const CommandHead = ({
  command,
  children,
}: PropsWithChildren<{ command: Command }>): ReactElement => (
  <View style={styles.head}>
    <View style={styles.words}>
      <Text variant="lead">{useCommandTitle(command)}</Text>
      <Text variant="meta" color="inkSoft">
        {formatRelativeTime(command.madeAt)}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
