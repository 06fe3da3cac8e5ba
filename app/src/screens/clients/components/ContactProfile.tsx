import { displayPhone, type Contact } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup, ScrollBody, SectionLabel } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectAgency } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { AddressRow } from '../../mail/AddressRow';
import { SameEmail, type SectionScroll } from '../../records';
import { useClientJobs } from '../useClientJobs';
import { JobRow } from './JobRow';
import { ListPreview } from './ListPreview';

type Props = SectionScroll & {
  contact: Contact;
  onEmail: () => void;
  onCall: () => void;
};

export const ContactProfile = ({
  contact,
  onEmail,
  onCall,
  ...scroll
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { country } = useAppSelector(selectAgency);
  const { email, phone, clientId, clientName } = contact;
  const { jobs, read } = useClientJobs(clientId);

  return (
    <ScrollBody
      contentContainerStyle={styles.content}
      onRefresh={read.reload}
      {...scroll}
    >
      <View>
        <SectionLabel label={t('contacts.reach')} />
        <RowGroup>
          {email ? (
            <AddressRow address={email} onPress={() => onEmail()} />
          ) : null}
          {phone ? (
            <Row
              icon="phone-outline"
              title={displayPhone(phone, country)}
              titleVariant="body"
              onPress={() => onCall()}
            />
          ) : null}
        </RowGroup>
      </View>
      {email ? (
        <SameEmail recordType="contact" recordId={contact.id} email={email} />
      ) : null}
      <ListPreview
        list="jobs"
        label={t('clients.jobs.of', { name: clientName })}
        items={jobs}
        read={contact.version > 0 ? read : undefined}
        renderRow={job => <JobRow key={job.id} job={job} />}
        onAdd={() => open('JobForm', { clientId })}
        onShowAll={() => open('ClientJobs', { id: clientId })}
      />
    </ScrollBody>
  );
};

const styles = StyleSheet.create({ content: { paddingTop: spacing.lg } });
