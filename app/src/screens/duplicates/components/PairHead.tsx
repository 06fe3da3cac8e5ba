import { fullName } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Button, Card, Text, Touchable } from '../../../components';
import { formatDate } from '../../../format';
import { useScreens } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import type { Pair } from '../pair';
import { SideBySide } from './SideBySide';

type Props = { pair: Pair; onChooseAll?: (side: keyof Pair) => void };

export const PairHead = ({ pair, onChooseAll }: Props): ReactElement => {
  const { t } = useTranslation();
  const { openRecord } = useScreens();
  return (
    <SideBySide>
      {side => {
        const { id, createdAt, noteCount } = pair[side];
        const name = fullName(pair[side]);
        return (
          <Card style={styles.card}>
            <Touchable
              role="link"
              onPress={() => openRecord('candidate', id)}
              style={styles.person}
            >
              <Avatar name={name} size={48} />
              <Text
                variant="strong"
                centered
                numberOfLines={3}
                style={styles.name}
              >
                {name}
              </Text>
              <Text variant="meta" color="inkSoft" centered>
                {t('merge.added', { date: formatDate(createdAt) })}
              </Text>
              {noteCount > 0 && (
                <Text variant="meta" color="inkSoft" centered>
                  {t('merge.notes', { count: noteCount })}
                </Text>
              )}
            </Touchable>
            {onChooseAll && (
              <Button
                variant="tint"
                label={t('merge.useThese')}
                onPress={() => onChooseAll(side)}
              />
            )}
          </Card>
        );
      }}
    </SideBySide>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  person: { flexGrow: 1, alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
});
