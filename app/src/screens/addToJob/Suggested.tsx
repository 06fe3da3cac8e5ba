import {
  fullName,
  type AnswerOf,
  type Job,
  type Suggestion,
} from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Inline,
  MetaItem,
  Row,
  RowGroup,
  SectionLabel,
  Tag,
} from '../../components';
import { ReadFallback } from '../../components/connected';
import { joinDetails } from '../../format';
import { useAppSelector, type Read } from '../../hooks';
import { selectOnline } from '../../redux/selectors';
import { spacing } from '../../theme';
import { CandidateChoice } from './CandidateChoice';

type Props = {
  job: Job;
  read: Read<AnswerOf<'suggestCandidates'>>;
  onAdd: (candidateId: string) => void;
};

const step = 5;

const Reasons = ({
  suggestion: { title, sameLocation, skills, resumeSkills },
  wantedCount,
}: {
  suggestion: Suggestion;
  wantedCount: number;
}): ReactElement => {
  const { t } = useTranslation();
  const found = skills.length + resumeSkills.length;
  return (
    <>
      <MetaItem
        icon="check"
        color="goodInk"
        label={joinDetails(
          title && t(`jobs.reasons.title.${title}`),
          found > 0
            ? t('jobs.reasons.skills', { found, count: wantedCount })
            : null,
          sameLocation ? t('jobs.reasons.location') : null,
        )}
      />
      {skills.length > 0 && (
        <Inline>
          {skills.map(skill => (
            <Tag key={skill} highlighted label={skill} />
          ))}
        </Inline>
      )}
      {resumeSkills.length > 0 && (
        <MetaItem
          icon="file-document-outline"
          label={t('jobs.reasons.inResume', {
            skills: resumeSkills.join(', '),
          })}
        />
      )}
    </>
  );
};

export const Suggested = ({ job, read, onAdd }: Props): ReactElement => {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const [limit, setLimit] = useState(step);
  const { items = [], wantedSkills = [] } = read.data ?? {};

  const note = (text: string): ReactElement => (
    <RowGroup>
      <Row title={text} titleVariant="body" titleColor="inkSoft" />
    </RowGroup>
  );
  const fallback = online ? (
    <ReadFallback
      compact
      read={read}
      errorTitle={t('jobs.adding.suggestionsFailed')}
    >
      {note(t('jobs.adding.noSuggestions'))}
    </ReadFallback>
  ) : (
    note(t('common.needsConnection'))
  );

  return (
    <View style={styles.section}>
      <SectionLabel label={t('jobs.adding.suggested')} />
      {items.length === 0 ? (
        fallback
      ) : (
        <RowGroup>
          {items.slice(0, limit).map(suggestion => (
            <CandidateChoice
              key={suggestion.candidate.id}
              job={job}
              person={{
                ...suggestion.candidate,
                name: fullName(suggestion.candidate),
              }}
              onAdd={onAdd}
            >
              <Reasons
                suggestion={suggestion}
                wantedCount={wantedSkills.length}
              />
            </CandidateChoice>
          ))}
          {items.length > limit && (
            <Button
              variant="quiet"
              label={t('common.showMore')}
              onPress={() => setLimit(limit + 2 * step)}
            />
          )}
        </RowGroup>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ section: { marginBottom: spacing.lg } });
