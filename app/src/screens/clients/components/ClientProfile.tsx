import type { Client } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Row,
  RowGroup,
  ScrollBody,
  SectionLabel,
} from '../../../components';
import { useScreens } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import type { SectionScroll } from '../../records';
import { useClientContacts } from '../useClientContacts';
import type { ClientJobs } from '../useClientJobs';
import { ContactRow } from './ContactRow';
import { JobRow } from './JobRow';
import { ListPreview } from './ListPreview';

type Props = SectionScroll & {
  client: Client;
  itsJobs: ClientJobs;
  onWebsite: () => void;
};

export const ClientProfile = ({
  client,
  itsJobs,
  onWebsite,
  ...scroll
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { id, website } = client;
  const itsContacts = useClientContacts(id);
  const isOnServer = client.version > 0;

  return (
    <ScrollBody
      contentContainerStyle={styles.content}
      onRefresh={() =>
        Promise.all([itsContacts.read.reload(), itsJobs.read.reload()])
      }
      {...scroll}
    >
      <ListPreview
        list="contacts"
        items={itsContacts.contacts}
        read={isOnServer ? itsContacts.read : undefined}
        renderRow={contact => <ContactRow key={contact.id} contact={contact} />}
        onAdd={() => open('ContactForm', { clientId: id })}
        onShowAll={() => open('ClientContacts', { id })}
      />
      <ListPreview
        list="jobs"
        items={itsJobs.jobs}
        read={isOnServer ? itsJobs.read : undefined}
        renderRow={job => <JobRow key={job.id} job={job} />}
        onAdd={() => open('JobForm', { clientId: id })}
        onShowAll={() => open('ClientJobs', { id })}
      />
      {website ? (
        <View>
          <SectionLabel label={t('clients.website')} />
          <RowGroup>
            <Row
              role="link"
              icon="web"
              title={website}
              titleVariant="body"
              numberOfLines={2}
              trailing={<Icon name="open-in-new" />}
              onPress={() => onWebsite()}
            />
          </RowGroup>
        </View>
      ) : null}
    </ScrollBody>
  );
};

const styles = StyleSheet.create({ content: { paddingTop: spacing.lg } });
