import { fullName, type Application, type Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Avatar,
  IconButton,
  Inline,
  MetaItem,
  Pill,
  Tag,
  Text,
} from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { daysSince, joinDetails } from '../../../format';
import { useRecord } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { makeStyles, spacing } from '../../../theme';
import { scrollsOnlyDown } from '../platformProps';
import { formatAge } from '../cardLabels';
import { ReviewBackground } from './ReviewBackground';

type Props = { card: Application; job: Job };

/** What a decision rests on: who they are, the skills that the job asks for, and the resume. */
export const ReviewProfile = ({ card, job }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openRecord } = useScreens();
  const read = useRecord('candidate', card.candidateId);
  const candidate = read.data;
  const { title, location, doNotContact, noteCount, ...names } =
    candidate ?? card.candidate;
  const wanted = new Set(job.skills.map(skill => skill.toLowerCase()));

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={scrollsOnlyDown}
      contentContainerStyle={styles.profile}
    >
      <View style={styles.head}>
        <Avatar name={fullName(names)} size={52} />
        <View style={styles.words}>
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={2}
          >
            {fullName(names)}
          </Text>
          <Text color="inkSoft" numberOfLines={2}>
            {joinDetails(title, candidate?.employer)}
          </Text>
        </View>
        <IconButton
          icon="account-outline"
          color="brandInk"
          label={t('pipeline.review.openProfile')}
          onPress={() => openRecord('candidate', card.candidateId)}
        />
      </View>
      <View style={styles.facts}>
        {doNotContact && (
          <Pill
            hue="bad"
            icon="cancel"
            label={t('pipeline.review.doNotContact')}
          />
        )}
        {location ? (
          <MetaItem icon="map-marker-outline" label={location} />
        ) : null}
        {candidate?.payWanted ? (
          <MetaItem
            icon="cash"
            label={t('pipeline.review.wants', { pay: candidate.payWanted })}
          />
        ) : null}
        {candidate?.noticePeriod ? (
          <MetaItem
            icon="calendar-blank-outline"
            label={t('pipeline.review.notice', {
              period: candidate.noticePeriod,
            })}
          />
        ) : null}
        <MetaItem
          icon="clock-outline"
          label={formatAge(daysSince(card.movedAt))}
        />
        {noteCount > 0 && (
          <MetaItem
            icon="comment-text-outline"
            label={t('pipeline.review.notes', { count: noteCount })}
          />
        )}
      </View>
      {candidate?.skills.length ? (
        <Inline>
          {candidate.skills.map(skill => (
            <Tag
              key={skill}
              label={skill}
              highlighted={wanted.has(skill.toLowerCase())}
            />
          ))}
        </Inline>
      ) : null}
      <View style={styles.background}>
        {candidate ? (
          <ReviewBackground candidate={candidate} />
        ) : (
          <ReadFallback
            compact
            read={read}
            errorTitle={t('records.loadFailed.candidate')}
          />
        )}
      </View>
    </ScrollView>
  );
};

const useStyles = makeStyles(colors => ({
  profile: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
  },
  words: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  background: {
    flexGrow: 1,
    gap: spacing.sm,
    margin: -spacing.lg,
    marginTop: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.well,
  },
}));
