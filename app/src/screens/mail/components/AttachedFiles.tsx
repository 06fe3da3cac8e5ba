import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow, Icon, RemovableTag } from '../../../components';
import { formatFileSize, joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { spacing } from '../../../theme';

type Props = { ids: string[]; onChange: (ids: string[]) => void };

/** Right above Send, so nothing goes along unseen. */
export const AttachedFiles = ({
  ids,
  onChange,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const files = useAppSelector(state => state.cache.file);

  function labelOf(id: string): string {
    const file = files[id];
    return file
      ? joinDetails(file.name, formatFileSize(file.size))
      : t('mail.fileCount', { count: 1 });
  }

  return ids.length === 0 ? null : (
    <View style={styles.edgeToEdge}>
      <ChipRow>
        <Icon name="paperclip" size={18} />
        {ids.map(id => (
          <RemovableTag
            key={id}
            label={labelOf(id)}
            onRemove={() => onChange(ids.filter(other => other !== id))}
          />
        ))}
      </ChipRow>
    </View>
  );
};

const styles = StyleSheet.create({
  edgeToEdge: {
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
