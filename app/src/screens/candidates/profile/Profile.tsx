import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollBody, Text } from '../../../components';
import { formatDate, joinDetails } from '../../../format';
import { spacing } from '../../../theme';
import { MergeNotice } from '../../duplicates/MergeNotice';
import type { ResumeUpload } from '../../files/useResumeUpload';
import { CandidatePipelines } from '../../pipeline/CandidatePipelines';
import { MoveFlow, type MoveFlowHandle } from '../../pipeline/MoveFlow';
import { SameEmail, type SectionScroll } from '../../records';
import { rolesOf } from '../../../format/history';
import { ContactRows, type ContactProps } from './ContactRows';
import { Facts } from './Facts';
import { HistoryRows } from './HistoryRows';
import { MissingSections } from './MissingSections';
import { ProfileSection } from './ProfileSection';
import { ResumeSection } from './ResumeSection';

type Props = ContactProps &
  SectionScroll & {
    upload: ResumeUpload;
    onAddToJob: () => void;
    onRefresh: () => Promise<void>;
  };

/** Everything that is known about a candidate. */
export const Profile = ({
  candidate,
  contact,
  upload,
  onAddToJob,
  ...scroll
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { payNow, payWanted, noticePeriod, rightToWork, source } = candidate;
  const availableFrom =
    candidate.availableFrom && formatDate(candidate.availableFrom);
  const moveFlowRef = useRef<MoveFlowHandle>(null);
  const added = formatDate(candidate.createdAt);
  const changed = formatDate(candidate.updatedAt);

  return (
    <>
      <ScrollBody contentContainerStyle={styles.content} {...scroll}>
        <MergeNotice candidate={candidate} />
        <CandidatePipelines
          candidateId={candidate.id}
          onMove={applicationId => moveFlowRef.current?.open([applicationId])}
          onAddToJob={onAddToJob}
        />
        <ProfileSection candidate={candidate} section="contact">
          <ContactRows candidate={candidate} contact={contact} />
        </ProfileSection>
        {candidate.email ? (
          <SameEmail
            recordType="candidate"
            recordId={candidate.id}
            email={candidate.email}
          />
        ) : null}
        <ProfileSection candidate={candidate} section="skills">
          <Facts
            tags={candidate.skills}
            facts={{ languages: candidate.languages.join(', ') }}
          />
        </ProfileSection>
        <ResumeSection candidate={candidate} upload={upload} />
        <ProfileSection candidate={candidate} section="availability">
          <Facts
            facts={{
              payNow,
              payWanted,
              noticePeriod,
              availableFrom,
              rightToWork,
            }}
          />
        </ProfileSection>
        <ProfileSection candidate={candidate} section="work">
          <HistoryRows entries={rolesOf(candidate)} />
        </ProfileSection>
        <ProfileSection candidate={candidate} section="education">
          <HistoryRows entries={candidate.education} />
        </ProfileSection>
        <ProfileSection candidate={candidate} section="source">
          <Facts tags={candidate.tags} facts={{ source }} />
        </ProfileSection>
        <MissingSections candidate={candidate} />
        <Text variant="meta" color="inkSoft" centered>
          {joinDetails(
            t('candidates.profile.added', { date: added }),
            changed !== added &&
              t('candidates.profile.changed', { date: changed }),
          )}
        </Text>
      </ScrollBody>
      <MoveFlow ref={moveFlowRef} />
    </>
  );
};

const styles = StyleSheet.create({ content: { paddingTop: spacing.lg } });
