import {
  blankCandidate,
  fullName,
  summariseCandidate,
  type Application,
  type Job,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Avatar,
  CheckboxRow,
  Field,
  MetaItem,
  RowGroup,
  Text,
  type FieldProps,
} from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectRecords } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { WarningLines } from '../../addToJob/WarningLines';
import { selectSendingWarnings } from '../selectors';

type Props = {
  card: Application;
  job: Job;
  remark: Omit<FieldProps, 'label'>;
  attachResume: boolean;
  onAttachResume(attach: boolean): void;
};

/** One candidate of a shortlist, with their summary as the client will read it. */
export const ShortlistedCard = ({
  card,
  job,
  remark,
  attachResume,
  onAttachResume,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const candidate = useAppSelector(
    state => selectRecords(state).candidate[card.candidateId],
  );
  const warnings = useAppSelector(
    state => selectSendingWarnings(state, card, job),
    shallowEqual,
  );
  const name = card.candidate.firstName || fullName(card.candidate);
  const [heading, ...lines] = summariseCandidate(
    candidate ?? { ...blankCandidate, ...card.candidate },
    remark.value,
  ).split('\n');
  const hasNoResume = candidate?.resumeFileId === null;

  return (
    <RowGroup>
      <View style={styles.summary}>
        <View style={styles.head}>
          <Avatar name={fullName(card.candidate)} size={36} />
          <Text variant="lead" style={styles.name}>
            {heading}
          </Text>
        </View>
        <WarningLines warnings={warnings} />
        {lines.length > 0 && (
          <Text variant="meta" color="inkSoft">
            {lines.join('\n')}
          </Text>
        )}
        {!candidate && (
          <MetaItem icon="cloud-outline" label={t('shortlists.restFollows')} />
        )}
        <Field
          multiline
          minLines={1}
          label={t('shortlists.remark', { name })}
          {...remark}
        />
      </View>
      <CheckboxRow
        title={t(hasNoResume ? 'shortlists.noResume' : 'shortlists.attach', {
          name,
        })}
        titleVariant="body"
        subtitle={attachResume && t('shortlists.resumeAsItIs')}
        checked={attachResume}
        disabled={hasNoResume && !attachResume}
        onChange={onAttachResume}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.cardX,
    paddingVertical: spacing.cardY,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
