import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Columns,
  FooterBar,
  useKeyboardHeight,
  useWideWindow,
} from '../../../components';
import { sizes, spacing } from '../../../theme';
import { AddToJobSheet } from '../../jobs/AddToJobSheet';
import type { Results } from '../useResults';
import type { Selection } from '../useSelection';

type Props = { selection: Selection; results: Results };

/** What can be done to the selected candidates. */
export const SelectionFooter = ({
  selection,
  results: { rows, total },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [addingToJob, setAddingToJob] = useState(false);
  const wide = useWideWindow();
  const dockShows = useKeyboardHeight() === 0 && !wide;
  const candidateIds = [...(selection.picked ?? [])];

  return (
    <>
      {selection.picked && (
        <FooterBar>
          <Columns>
            <Button
              variant="outline"
              label={t(
                total > rows.length
                  ? 'search.selection.listed'
                  : 'search.selection.all',
              )}
              onPress={() => selection.pick(rows)}
            />
            <Button
              label={t('search.selection.addToJob')}
              disabled={candidateIds.length === 0}
              onPress={() => setAddingToJob(true)}
            />
          </Columns>
          {dockShows && <View style={styles.underDock} />}
        </FooterBar>
      )}
      <AddToJobSheet
        visible={addingToJob}
        onClose={() => setAddingToJob(false)}
        candidateIds={candidateIds}
        onAdded={selection.stop}
      />
    </>
  );
};

const styles = StyleSheet.create({
  underDock: { height: sizes.dock + spacing.xs },
});
