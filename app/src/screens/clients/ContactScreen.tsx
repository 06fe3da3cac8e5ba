import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton, Text } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useQueue, useRecord } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { sizes, typography } from '../../theme';
import { useContactActions } from '../notes/useContactActions';
import {
  RecordFallback,
  RecordLayout,
  useDeleteRecord,
  useRecordSections,
} from '../records';
import { ClientSheet } from './components/ClientSheet';
import { ContactProfile } from './components/ContactProfile';
import type { ClientChoice } from './components/NewClientSheet';

const ContactScreen = ({
  route: { params },
}: ScreenProps<'Contact'>): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { showToast } = useToast();
  const queue = useQueue();
  const { id } = params;
  const read = useRecord('contact', id);
  const sections = useRecordSections('contact', params);
  const deletion = useDeleteRecord(read.data);
  const contact = deletion.record;
  const reach = useContactActions('contact', contact);
  const [moving, setMoving] = useState(false);

  if (!contact) {
    return <RecordFallback type="contact" read={read} />;
  }

  const moveTo = async ({
    id: clientId,
    name,
  }: ClientChoice): Promise<void> => {
    const request = { params: { id }, body: { clientId } };
    if (
      clientId !== contact.clientId &&
      (await queue('updateContact', request))
    ) {
      showToast({ message: t('contacts.moved', { name }) });
    }
  };

  return (
    <RecordLayout
      record={contact}
      read={read}
      deletion={deletion}
      secondLine={
        <>
          {contact.position ? <Text>{contact.position}</Text> : null}
          <LinkButton
            role="link"
            label={contact.clientName}
            style={styles.client}
            onPress={() => open('Client', { id: contact.clientId })}
          />
        </>
      }
      onEdit={() => open('ContactForm', { id })}
      menuItems={[
        {
          label: t('contacts.move'),
          detail: contact.clientName,
          icon: 'domain',
          onPress: () => setMoving(true),
        },
      ]}
      actions={[
        {
          label: t('records.actions.email'),
          icon: 'email-outline',
          disabled: !contact.email,
          onPress: reach.email,
        },
        {
          label: t('records.actions.call'),
          icon: 'phone-outline',
          disabled: !contact.phone,
          onPress: reach.call,
        },
        {
          label: t('records.actions.text'),
          icon: 'message-processing-outline',
          disabled: !contact.phone,
          onPress: reach.text,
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
            <ContactProfile
              contact={contact}
              onEmail={reach.email}
              onCall={reach.call}
              {...scroll}
            />
          ),
        },
        ...sections.shared,
      ]}
    >
      <ClientSheet
        visible={moving}
        onClose={() => setMoving(false)}
        title={t('contacts.move')}
        chosenId={contact.clientId}
        onChoose={moveTo}
      />
      {reach.overlays}
    </RecordLayout>
  );
};

const overhang = (sizes.touchTarget - typography.strong.lineHeight) / 2;

const styles = StyleSheet.create({
  // A full-size target that takes up only its own lines.
  client: {
    alignSelf: 'flex-start',
    alignItems: 'stretch',
    maxWidth: '100%',
    paddingVertical: overhang,
    marginVertical: -overhang,
    zIndex: 1,
  },
});

export default ContactScreen;
