import type { CandidateFields, ParsedResume } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetaItem, Pill } from '../../components';
import { joinDetails } from '../../format';
import { useAppSelector, useQueue } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { selectOnline } from '../../redux/selectors';
import { MergeWithSheet } from '../duplicates/MergeWithSheet';
import { useSurvivor } from '../duplicates/useSurvivor';
import { useResumeUpload } from '../files/useResumeUpload';
import { AddToJobSheet } from '../addToJob/AddToJobSheet';
import { useContactActions } from '../notes/useContactActions';
import {
  RecordFallback,
  RecordLayout,
  useDeleteRecord,
  useRecordSections,
} from '../records';
import { Profile } from './profile/Profile';
import { ResumeChangesSheet } from './profile/ResumeChangesSheet';

const CandidateScreen = ({
  route: { params },
}: ScreenProps<'Candidate'>): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const queue = useQueue();
  const { id } = params;
  const read = useSurvivor(id);
  const online = useAppSelector(selectOnline);
  const sections = useRecordSections('candidate', params);
  const deletion = useDeleteRecord(read.data);
  const candidate = deletion.record;
  const contact = useContactActions('candidate', candidate);
  const [addingToJob, setAddingToJob] = useState(false);
  const [merging, setMerging] = useState(false);
  const [parsed, setParsed] = useState<ParsedResume>();

  const change = (body: Partial<CandidateFields>): void =>
    void queue('updateCandidate', { params: { id }, body });
  const upload = useResumeUpload({
    onStored: file => change({ resumeFileId: file.id }),
    onParsed: setParsed,
  });

  if (!candidate) {
    return <RecordFallback type="candidate" read={read} />;
  }
  const { location, doNotContact } = candidate;

  return (
    <RecordLayout
      record={candidate}
      read={read}
      deletion={deletion}
      secondLine={joinDetails(candidate.title, candidate.employer)}
      meta={
        <>
          {doNotContact && (
            <Pill
              hue="bad"
              icon="cancel"
              label={t('candidates.fields.doNotContact')}
            />
          )}
          {location ? (
            <MetaItem icon="map-marker-outline" label={location} />
          ) : null}
        </>
      }
      onEdit={() => open('CandidateForm', { id })}
      menuItems={[
        {
          label: t(`candidates.doNotContact.${doNotContact ? 'lift' : 'mark'}`),
          icon: doNotContact
            ? 'account-check-outline'
            : 'account-cancel-outline',
          onPress: () => change({ doNotContact: !doNotContact }),
        },
        {
          label: t('merge.with'),
          icon: 'call-merge',
          detail: online ? undefined : t('common.needsConnection'),
          disabled: !online,
          onPress: () => setMerging(true),
        },
      ]}
      actions={[
        {
          label: t('records.actions.email'),
          icon: 'email-outline',
          disabled: !candidate.email,
          onPress: () => contact.email(),
        },
        {
          label: t('records.actions.call'),
          icon: 'phone-outline',
          disabled: !candidate.phone,
          onPress: () => contact.call(),
        },
        {
          label: t('candidates.profile.addToJob'),
          icon: 'briefcase-plus-outline',
          onPress: () => setAddingToJob(true),
        },
        sections.addNote,
      ]}
      section={sections.current}
      onSection={sections.show}
      sections={[
        {
          key: 'profile',
          label: t('records.sections.profile'),
          render: scroll => (
            <Profile
              candidate={candidate}
              contact={contact}
              upload={upload}
              onAddToJob={() => setAddingToJob(true)}
              onRefresh={read.reload}
              {...scroll}
            />
          ),
        },
        ...sections.shared,
      ]}
    >
      <AddToJobSheet
        visible={addingToJob}
        onClose={() => setAddingToJob(false)}
        candidateIds={[id]}
      />
      <MergeWithSheet
        candidate={candidate}
        visible={merging}
        onClose={() => setMerging(false)}
      />
      {parsed && (
        <ResumeChangesSheet
          key={parsed.fileId}
          candidate={candidate}
          parsed={parsed}
        />
      )}
      {contact.overlays}
    </RecordLayout>
  );
};

export default CandidateScreen;
