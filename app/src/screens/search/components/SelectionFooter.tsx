import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Columns, FooterBar } from '../../../components';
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
  const candidateIds = [...(selection.picked ?? [])];

  const isSelecting = selection.picked !== undefined;

  // The footer takes the dock's place.
  const tab = useNavigation().getParent();
  useLayoutEffect(() => {
    if (!isSelecting) {
      return undefined;
    }
    tab?.setOptions({ tabBarStyle: { display: 'none' } });
    return () => tab?.setOptions({ tabBarStyle: undefined });
  }, [tab, isSelecting]);

  return (
    <>
      {isSelecting && (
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
