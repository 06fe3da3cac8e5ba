import { choiceFields, type Candidate, type ChoiceField } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  MetaItem,
  SectionLabel,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { useDetailText } from '../../../hooks/useDetailText';
import { useFieldLabel } from './FieldValue';

type Props = { merged: Candidate; clashes: ChoiceField[] };

const shownElsewhere = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'resumeFileId',
  'ownerId',
];

/** All that the merged record will hold without anyone having to choose. */
export const KeptFromBoth = ({ merged, clashes }: Props): ReactElement => {
  const { t } = useTranslation();
  const labelOf = useFieldLabel();
  const inWords = useDetailText();
  const { skills, tags, languages, links, employments, education } = merged;
  const agreed = choiceFields
    .filter(
      field => !clashes.includes(field) && !shownElsewhere.includes(field),
    )
    .map(field => [field, merged[field] ?? ''] as const);
  const lists = Object.entries({
    otherEmails: [merged.email ?? [], merged.otherEmails].flat(),
    otherPhones: [merged.phone ?? [], merged.otherPhones].flat(),
    skills,
    tags,
    languages,
    links,
    employments,
    education,
  });

  return (
    <View>
      <SectionLabel label={t('merge.fromBoth')} />
      <Card style={styles.card}>
        {[...lists, ...agreed]
          .filter(([, value]) => value.length > 0)
          .map(([field, value]) => (
            <View key={field}>
              <Text variant="meta" color="inkSoft">
                {labelOf(field)}
              </Text>
              <Text>{inWords(field, value)}</Text>
            </View>
          ))}
        <Divider />
        {merged.doNotContact && (
          <MetaItem
            bold
            icon="cancel"
            color="badInk"
            label={labelOf('doNotContact')}
          />
        )}
        <MetaItem
          bold
          icon="check-circle"
          color="goodInk"
          label={t('merge.everything')}
        />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({ card: { gap: spacing.md } });
