import type { CandidateFields } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Inline, Tag, Text, useLargeText } from '../../../components';
import { spacing } from '../../../theme';

type FactName = Exclude<keyof CandidateFields, 'resumeFileId'>;

type Props = {
  tags?: string[];
  facts: Partial<Record<FactName, string | null>>;
};

/** Tags, then short labelled values two to a line. */
export const Facts = ({ tags = [], facts }: Props): ReactElement => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const known = (Object.keys(facts) as FactName[]).filter(name => facts[name]);
  return (
    <Card style={styles.card}>
      {tags.length > 0 && (
        <Inline>
          {tags.map(tag => (
            <Tag key={tag} label={tag} />
          ))}
        </Inline>
      )}
      {known.length > 0 && (
        <View style={styles.grid}>
          {known.map(name => (
            <View key={name} style={largeText ? styles.whole : styles.half}>
              <Text variant="meta" color="inkSoft">
                {t(`candidates.fields.${name}`)}
              </Text>
              <Text variant="strong">{facts[name]}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
});
