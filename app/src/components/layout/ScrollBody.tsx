import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { useScrolling, type ScrollingOptions } from './useScrolling';

type Props = ScrollViewProps & ScrollingOptions & { ref?: Ref<ScrollView> };

/** The scrolling part of a form or a record, with the gutter and the gap between its groups. */
export const ScrollBody = ({
  onRefresh,
  underDock = false,
  contentContainerStyle,
  ...rest
}: Props): ReactElement => {
  const { scrollProps, contentStyle } = useScrolling({ onRefresh, underDock });
  return (
    <FormScrollView
      contentContainerStyle={[
        contentStyle,
        styles.groups,
        contentContainerStyle,
      ]}
      {...scrollProps}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  groups: { gap: spacing.lg, paddingTop: spacing.sm },
});
