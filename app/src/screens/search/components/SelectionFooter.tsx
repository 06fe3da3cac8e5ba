import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FooterBar, Text } from '../../../components';
import { useBulkActions } from '../../bulk/useBulkActions';
import { ActionTiles } from '../../records/components/ActionTiles';
import type { Results } from '../../../hooks/search/useResults';
import type { Selection } from '../useSelection';
import { SelectAll } from './SelectAll';

type Props = { selection: Selection; results: Results };

/** What can be done to the selected candidates. */
export const SelectionFooter = ({
  selection,
  results,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const bulk = useBulkActions([...(selection.picked ?? [])], selection.stop);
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
          <SelectAll results={results} onPick={selection.pick} />
          <ActionTiles actions={bulk.actions} />
          {results.offline && (
            <Text variant="meta" color="inkSoft" centered>
              {t('bulk.needsConnection')}
            </Text>
          )}
        </FooterBar>
      )}
      {bulk.overlays}
    </>
  );
};
