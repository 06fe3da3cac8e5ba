import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../components';
import { makeStyles, spacing } from '../../../theme';
import { noFilter } from '../lanes';
import type { BoardControls } from '../useBoardControls';

type Props = { board: BoardControls };

/** Beside the tabs in a wide window, where there is no top bar to hold them. */
export const BoardTools = ({ board }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cardCount, filter, selectedIds } = board;
  return (
    <View style={styles.tools}>
      <Text
        aria-live="polite"
        variant="meta"
        color="inkSoft"
        style={styles.count}
      >
        {selectedIds
          ? t('pipeline.select.count', { count: selectedIds.size })
          : t('pipeline.candidates', { count: cardCount })}
      </Text>
      <Button
        variant="quiet"
        icon={filter ? 'filter-variant-remove' : 'filter-variant'}
        label={t(filter ? 'pipeline.filter.close' : 'pipeline.filter.title')}
        onPress={() => board.setFilter(filter ? undefined : noFilter)}
      />
      <Button
        variant="quiet"
        icon={selectedIds ? 'close' : 'checkbox-multiple-marked-outline'}
        label={t(selectedIds ? 'common.cancel' : 'pipeline.select.start')}
        onPress={() => board.select(selectedIds ? undefined : [])}
      />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  count: { marginRight: spacing.sm },
}));
