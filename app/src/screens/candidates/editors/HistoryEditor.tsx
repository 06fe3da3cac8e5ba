import { candidateLimits, type CandidateFields } from '@deskhand/core';
import type { ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Chip,
  Columns,
  Field,
  LinkButton,
} from '../../../components';
import type { CandidateForm } from '../form';
import type { HistoryEntry } from '../../../format/history';
import { MonthField } from './MonthField';

type Props = { form: CandidateForm; field: 'employments' | 'education' };

const nameKeys = {
  employments: ['title', 'employer'],
  education: ['qualification', 'institution'],
} as const;

/** Jobs or courses, the newest first. */
export const HistoryEditor = ({ form, field }: Props): ReactElement => {
  const { t } = useTranslation();
  const [what, where] = nameKeys[field];
  const blank = { [what]: '', [where]: '', start: null, end: null };
  const held: HistoryEntry[] = form.values[field];
  // An empty list shows one card to type into.
  const entries = held.length > 0 ? held : [blank];
  const setEntries = (next: object[]): void =>
    form.set(field, next as CandidateFields[typeof field]);

  const cards = entries.map(({ end }, index) => {
    const path = (key: string): FieldPath<CandidateFields> =>
      `${field}.${index}.${key}` as FieldPath<CandidateFields>;
    const ongoing = end === 'present';
    return (
      <Card key={entries.length - index}>
        <Field
          kind="name"
          label={t(`candidates.history.${what}`)}
          {...form.text(path(what), path(where))}
        />
        <Field
          kind="name"
          label={t(`candidates.history.${where}`)}
          {...form.text(path(where), path('start'))}
        />
        <Columns>
          <MonthField
            label={t('candidates.history.start')}
            placeholder={t('candidates.history.monthHint')}
            {...form.text(path('start'), path('end'))}
          />
          <MonthField
            label={t('candidates.history.end')}
            placeholder={t('candidates.history.monthHint')}
            {...form.text(path('end'))}
          />
        </Columns>
        <View style={styles.foot}>
          <Chip
            label={t(`candidates.history.ongoing.${field}`)}
            selected={ongoing}
            onPress={() => form.set(path('end'), ongoing ? null : 'present')}
          />
          {held.length > 0 && (
            <LinkButton
              small
              color="badInk"
              label={t('common.remove')}
              onPress={() => setEntries(held.filter((_, at) => at !== index))}
            />
          )}
        </View>
      </Card>
    );
  });

  return (
    <>
      <Button
        variant="tint"
        icon="plus"
        label={t(`candidates.history.add.${field}`)}
        disabled={entries.length >= candidateLimits[field]}
        onPress={() => setEntries([blank, ...entries])}
      />
      {cards}
    </>
  );
};

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
