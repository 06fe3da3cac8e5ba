import { maxCardsPerMove, maxShortlistSize } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  FooterBar,
  useLargeText,
  useWideWindow,
} from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useScreens } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import { useBulkEmailSelection } from '../../bulkEmail/useBulkEmailSelection';
import type { BoardState } from '../useBoard';

type Props = {
  jobId: string;
  board: BoardState;
  selectedIds: ReadonlySet<string>;
  onMove(): void;
};

const roomForIcon = 360;

export const SelectionBar = ({
  jobId,
  board,
  selectedIds,
  onMove,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { showToast } = useToast();
  const { openBulkEmail } = useBulkEmailSelection();
  const wide = useWideWindow();
  const { width } = useWindowDimensions();
  const stacked = useLargeText();

  // "All" is what the user is looking at: a phone's one lane, or the lanes picked from in a wide window.
  const allIds = board.lanes
    .filter(({ cards, stage }, index) => {
      if (!wide) {
        return index === board.laneIndex;
      }
      return selectedIds.size > 0
        ? cards.some(({ id }) => selectedIds.has(id))
        : !stage.isTerminal;
    })
    .flatMap(({ cards }) => cards.map(({ id }) => id))
    .slice(0, maxCardsPerMove);
  const hasAll =
    selectedIds.size > 0 && allIds.every(id => selectedIds.has(id));

  const disabled = selectedIds.size === 0;
  const hasIcons = width >= roomForIcon;
  const rowStyle = stacked ? styles.stack : styles.row;
  const growStyle = !wide && !stacked && styles.grows;

  function emailSelection(): void {
    const candidateIds = board.cards
      .filter(card => selectedIds.has(card.id))
      .map(card => card.candidateId);
    openBulkEmail({ candidateIds, jobId });
  }

  function sendToClient(): void {
    if (selectedIds.size > maxShortlistSize) {
      showToast({
        tone: 'info',
        message: t('shortlists.tooMany', { most: maxShortlistSize }),
      });
    } else {
      open('Shortlist', { jobId, cardIds: [...selectedIds].join() });
    }
  }

  return (
    <FooterBar style={wide && !stacked && styles.wide}>
      <View style={rowStyle}>
        <Button
          variant="tint"
          icon={hasIcons ? 'email-outline' : undefined}
          label={t('bulk.email.action')}
          disabled={disabled}
          onPress={emailSelection}
          style={growStyle}
        />
        <Button
          variant="tint"
          icon={hasIcons ? 'send-outline' : undefined}
          label={t('shortlists.title')}
          disabled={disabled}
          onPress={sendToClient}
          style={growStyle}
        />
      </View>
      <View style={rowStyle}>
        <Button
          variant="outline"
          label={t(hasAll ? 'common.clear' : 'pipeline.select.all')}
          onPress={() =>
            board.select(hasAll ? [] : [...selectedIds, ...allIds])
          }
        />
        <Button
          icon={hasIcons ? 'swap-horizontal' : undefined}
          label={
            disabled
              ? t('pipeline.move')
              : t('pipeline.moveMany', { count: selectedIds.size })
          }
          disabled={disabled}
          onPress={onMove}
          style={growStyle}
        />
      </View>
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.sm },
  grows: { flexGrow: 1, flexShrink: 1 },
});
