import { fullName, type CardCandidate } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { useToast } from '../../context/ToastContext';
import { callNumber, textNumber } from '../../services/contactLinks';
import { draftName } from '../mail/drafts';
import { useCompose } from '../mail/useCompose';
import { CallSheet } from './components/CallSheet';

type Person = Pick<
  CardCandidate,
  'id' | 'firstName' | 'lastName' | 'email' | 'phone'
> & { doNotContact?: boolean };

const phoneApps = { call: callNumber, text: textNumber };
type Channel = keyof typeof phoneApps | 'email';

type Approach = { channel: Channel; address: string; person: Person };

/** Each action uses the person's main phone or email unless it is given another. */
type ContactActions = Record<Channel, (address?: string) => void> & {
  /** The warning and the call log. Render it once, outside any sheet that closes. */
  overlays: ReactElement | undefined;
};

/** The one way to call, text or email a candidate or contact. */
export function useContactActions(
  recordType: 'candidate' | 'contact',
  person: Person | undefined,
): ContactActions {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const compose = useCompose();
  // It keeps its own person, as the sheet that started it may be gone by the end of the call.
  const [approach, setApproach] = useState<Approach>();
  const [step, setStep] = useState<'warning' | 'logging'>();
  const close = (): void => setStep(undefined);

  async function goAhead({
    channel,
    address,
    person: { id },
  }: Approach): Promise<void> {
    close();
    if (channel === 'email') {
      compose(draftName('new', address), { to: [address], personId: id });
    } else if (!(await phoneApps[channel](address))) {
      showToast({
        tone: 'error',
        message: t(`notes.contact.noApp.${channel}`),
        detail: address,
      });
    } else if (channel === 'call') {
      // Opened behind the dialler, so that it is waiting when the call ends.
      setStep('logging');
    }
  }

  function start(channel: Channel, address: string | null | undefined): void {
    if (!person || !address) {
      return;
    }
    const next = { channel, address, person };
    setApproach(next);
    if (person.doNotContact) {
      setStep('warning');
    } else {
      goAhead(next);
    }
  }

  return {
    call: phone => start('call', phone ?? person?.phone),
    text: phone => start('text', phone ?? person?.phone),
    email: address => start('email', address ?? person?.email),
    overlays: approach && (
      <>
        <Dialog
          visible={step === 'warning'}
          onClose={close}
          icon="account-cancel-outline"
          hue="amber"
          title={t('notes.contact.warning', {
            name: fullName(approach.person),
          })}
          message={t('notes.contact.warningDetail')}
          actions={[
            {
              label: t(`notes.contact.anyway.${approach.channel}`),
              variant: 'outline',
              onPress: () => goAhead(approach),
            },
          ]}
        />
        <CallSheet
          visible={step === 'logging'}
          onClose={close}
          recordType={recordType}
          recordId={approach.person.id}
          name={fullName(approach.person)}
        />
      </>
    ),
  };
}
