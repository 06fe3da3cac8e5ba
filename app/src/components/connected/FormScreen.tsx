import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, FooterBar, Screen, ScrollBody, TopBar } from '..';
import type { Fields } from '../../hooks';
import { sizes } from '../../theme';
import { DiscardDialog } from './DiscardDialog';

type Props = {
  title: string;
  form: Pick<Fields<object>, 'changes' | 'busy' | 'message' | 'isSaving'>;
  saveLabel: string;
  onSave: () => void;
  /** Icon buttons for the top bar. */
  actions?: ReactNode;
  /** Pinned between the top bar and the fields. */
  header?: ReactNode;
  /** Further buttons, under Save. */
  footer?: ReactNode;
  /** A pane beside the fields, for windows that have room. */
  aside?: ReactNode;
  children: ReactNode;
};

/** A form with its Save pinned above the keyboard. Leaving with edits, by any way, asks first. */
export const FormScreen = ({
  title,
  form,
  saveLabel,
  onSave,
  actions,
  header,
  footer,
  aside,
  children,
}: Props): ReactElement => {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(Object.keys(form.changes).length > 0, ({ data }) =>
    form.isSaving()
      ? navigation.dispatch(data.action)
      : setPendingAction(data.action),
  );

  return (
    <Screen maxWidth={aside ? 2 * sizes.form : sizes.form}>
      <TopBar title={title} onClose={navigation.goBack}>
        {actions}
      </TopBar>
      <View style={styles.panes}>
        {aside ? (
          <View style={styles.pane}>
            <ScrollBody>{aside}</ScrollBody>
          </View>
        ) : null}
        <View style={styles.pane}>
          {header}
          <ScrollBody>{children}</ScrollBody>
          <FooterBar>
            {form.message ? <Banner hue="bad" message={form.message} /> : null}
            <Button label={saveLabel} busy={form.busy} onPress={onSave} />
            {footer}
          </FooterBar>
        </View>
      </View>
      <DiscardDialog
        visible={pendingAction !== undefined}
        onKeep={() => setPendingAction(undefined)}
        onDiscard={() => pendingAction && navigation.dispatch(pendingAction)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
