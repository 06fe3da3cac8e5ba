import { fullName, type DuplicatePair } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Card, Inline, Pill, Text } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { joinDetails } from '../../../format';
import { useAppSelector, useServerAction } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectOnline } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { useFieldText } from '../../../hooks/useFieldText';

type Props = { pair: DuplicatePair; onMarked: () => Promise<void> };

const sharedIcons = {
  email: 'email-outline',
  phone: 'phone-outline',
  nameAndEmployer: 'domain',
} as const;

export const PairCard = ({
  pair: { candidate, other, shared },
  onMarked,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { open } = useScreens();
  const { showToast } = useToast();
  const text = useFieldText();
  const online = useAppSelector(selectOnline);
  const marking = useServerAction();
  const { id } = candidate;
  const otherId = other.id;

  const mark = (different: boolean): Promise<void> =>
    marking.run(async () => {
      await call('markDifferent', {
        params: { id },
        body: { otherId, different },
      });
      await onMarked();
      if (different) {
        showToast({
          message: t('merge.list.markedDifferent'),
          action: { label: t('common.undo'), onPress: () => mark(false) },
        });
      }
    });

  return (
    <Card style={styles.card}>
      <Inline>
        {shared.map(detail => (
          <Pill
            key={detail}
            hue="amber"
            icon={sharedIcons[detail]}
            label={t(`merge.list.shared.${detail}`)}
          />
        ))}
      </Inline>
      {[candidate, other].map(person => (
        <View key={person.id} style={styles.person}>
          <Avatar name={fullName(person)} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {fullName(person)}
            </Text>
            {[
              joinDetails(person.title, person.employer),
              person.email ?? text.value('phone', person.phone),
            ].map(line =>
              line ? (
                <Text
                  key={line}
                  variant="meta"
                  color="inkSoft"
                  numberOfLines={2}
                >
                  {line}
                </Text>
              ) : null,
            )}
          </View>
        </View>
      ))}
      <Inline gap={spacing.sm}>
        <Button
          variant="quiet"
          label={t('merge.list.different')}
          busy={marking.busy}
          disabled={!online}
          onPress={() => mark(true)}
          style={styles.action}
        />
        <Button
          variant="tint"
          label={t('merge.list.compare')}
          onPress={() => open('Merge', { id, otherId })}
          style={styles.action}
        />
      </Inline>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, minWidth: 0 },
  action: { flexGrow: 1 },
});
