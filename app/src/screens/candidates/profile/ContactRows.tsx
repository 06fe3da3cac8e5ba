import { displayPhone, distinct, type Candidate } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, RowGroup, type IconName } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useSharing } from '../../../hooks/useSharing';
import { useAppSelector } from '../../../hooks';
import { selectAgency } from '../../../redux/selectors';
import { openWebLink } from '../../../services/contactLinks';
import { AddressRow } from '../../mail/AddressRow';
import type { useContactActions } from '../../notes/useContactActions';

export type ContactProps = {
  candidate: Candidate;
  contact: ReturnType<typeof useContactActions>;
};

function iconOf(link: string): IconName {
  if (/\blinkedin\.com\//i.test(link)) {
    return 'linkedin';
  }
  return /\bgithub\.com\//i.test(link) ? 'github' : 'link-variant';
}

/** A tap uses an address, and a long press copies it. */
export const ContactRows = ({
  candidate,
  contact,
}: ContactProps): ReactElement => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { copy } = useSharing();
  const { country } = useAppSelector(selectAgency);
  const emails = distinct([candidate.email ?? '', ...candidate.otherEmails]);
  const phones = distinct([candidate.phone ?? '', ...candidate.otherPhones]);

  async function follow(link: string): Promise<void> {
    if (!(await openWebLink(link))) {
      showToast({ tone: 'error', message: t('candidates.profile.linkFailed') });
    }
  }

  return (
    <RowGroup>
      {emails.map(email => (
        <AddressRow
          key={email}
          address={email}
          onPress={() => contact.email(email)}
          onLongPress={() => copy(email)}
        />
      ))}
      {phones.map(phone => {
        const number = displayPhone(phone, country);
        return (
          <Row
            key={phone}
            icon="phone-outline"
            title={number}
            titleVariant="body"
            onPress={() => contact.call(phone)}
            onLongPress={() => copy(phone)}
            action={
              <IconButton
                icon="message-outline"
                color="brandInk"
                size={20}
                label={t('candidates.profile.text', { number })}
                onPress={() => contact.text(phone)}
              />
            }
          />
        );
      })}
      {candidate.links.map(link => (
        <Row
          key={link}
          role="link"
          icon={iconOf(link)}
          title={link.replace(/^(https?:\/\/)?(www\.)?/i, '')}
          titleVariant="body"
          numberOfLines={1}
          onPress={() => follow(link)}
          onLongPress={() => copy(link)}
        />
      ))}
    </RowGroup>
  );
};
