import { clientHasJobs, isLive } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useRecord } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { openWebLink } from '../../services/contactLinks';
import {
  RecordFallback,
  RecordLayout,
  useDeleteRecord,
  useRecordSections,
} from '../records';
import { ClientProfile } from './components/ClientProfile';
import { useClientJobs } from './useClientJobs';

const ClientScreen = ({
  route: { params },
}: ScreenProps<'Client'>): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { showToast } = useToast();
  const { id } = params;
  const read = useRecord('client', id);
  const itsJobs = useClientJobs(id);
  const sections = useRecordSections('client', params);
  const deletion = useDeleteRecord(read.data, {
    alsoGoes: t('clients.alsoGoes'),
    blockedBy: itsJobs.jobs.some(job => isLive(job.status))
      ? clientHasJobs
      : undefined,
    remedy: {
      label: t('clients.viewJobs'),
      onPress: () => open('ClientJobs', { id }),
    },
  });
  const client = deletion.record;

  if (!client) {
    return <RecordFallback type="client" read={read} />;
  }

  const openWebsite = async (): Promise<void> => {
    if (!(await openWebLink(client.website ?? ''))) {
      showToast({ tone: 'error', message: t('clients.websiteFailed') });
    }
  };

  return (
    <RecordLayout
      record={client}
      read={read}
      deletion={deletion}
      secondLine={client.industry}
      onEdit={() => open('ClientForm', { id })}
      actions={[
        {
          label: t('clients.website'),
          icon: 'web',
          disabled: !client.website,
          onPress: openWebsite,
        },
        {
          label: t('clients.contacts.add'),
          icon: 'account-plus-outline',
          onPress: () => open('ContactForm', { clientId: id }),
        },
        {
          label: t('clients.jobs.add'),
          icon: 'briefcase-plus-outline',
          onPress: () => open('JobForm', { clientId: id }),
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
            <ClientProfile
              client={client}
              itsJobs={itsJobs}
              onWebsite={openWebsite}
              {...scroll}
            />
          ),
        },
        ...sections.shared,
      ]}
    />
  );
};

export default ClientScreen;
