import { takesCandidates, type Job } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
  MenuSheet,
  TopBar,
  useWideWindow,
  type MenuItem,
} from '../../../components';
import { useScreens } from '../../../navigation/useScreens';
import { JobHead } from './JobHead';
import { noFilter } from '../../pipeline/lanes';
import type { BoardControls } from '../../pipeline/useBoardControls';

type Props = {
  job: Job;
  /** Absent unless a board with cards is on show. */
  board: BoardControls | undefined;
  menuItems: readonly (MenuItem | false | undefined)[];
  /** On a phone, gives the head's room to the board and puts the title in the bar. */
  folded: boolean;
  /** In a wide window, whether the way back needs an arrow. */
  needsBack: boolean;
};

/** The top of the Job screen: the way back, the job's head and its actions. */
export const JobBar = ({
  job,
  board,
  menuItems,
  folded,
  needsBack,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open, back } = useScreens();
  const wide = useWideWindow();
  const [menuOpen, setMenuOpen] = useState(false);

  const add = takesCandidates(job.status) && {
    icon: 'account-plus-outline' as const,
    label: t('pipeline.addCandidate'),
    onPress: () => open('AddCandidates', { jobId: job.id }),
  };
  const more = (
    <IconButton
      icon="dots-vertical"
      label={t('common.moreActions')}
      onPress={() => setMenuOpen(true)}
    />
  );
  const select = board &&
    !wide && {
      icon: 'checkbox-multiple-marked-outline' as const,
      label: t('pipeline.select.start'),
      detail: t('pipeline.select.hint'),
      onPress: () => board.select([]),
    };
  const menu = (
    <MenuSheet
      visible={menuOpen}
      onClose={() => setMenuOpen(false)}
      title={job.title}
      items={[select, ...menuItems]}
    />
  );

  if (wide) {
    return (
      <View style={styles.row}>
        {needsBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={back}
            style={styles.back}
          />
        )}
        <View style={styles.head}>
          <JobHead job={job}>
            <Button
              variant="outline"
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => open('JobForm', { id: job.id })}
            />
            {add && <Button {...add} />}
            {more}
          </JobHead>
        </View>
        {menu}
      </View>
    );
  }

  return (
    <>
      {board?.selectedIds ? (
        <TopBar
          title={t('pipeline.select.count', { count: board.selectedIds.size })}
          onClose={() => board.select(undefined)}
        />
      ) : (
        <TopBar title={folded ? job.title : undefined} onBack={back}>
          {board && (
            <IconButton
              icon={board.filter ? 'filter-variant-remove' : 'filter-variant'}
              color={board.filter ? 'brandInk' : 'ink'}
              label={t(
                board.filter
                  ? 'pipeline.filter.close'
                  : 'pipeline.filter.title',
              )}
              onPress={() =>
                board.setFilter(board.filter ? undefined : noFilter)
              }
            />
          )}
          {add && !board?.filter && <IconButton {...add} />}
          {more}
        </TopBar>
      )}
      {!folded && <JobHead job={job} />}
      {menu}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  back: { marginLeft: 6, marginRight: -10 },
  head: { flex: 1 },
});
