import {
  checkPerson,
  displayPhone,
  emailField,
  errorsIn,
  newContactSchema,
  type Contact,
} from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, Field } from '../../components';
import { FormScreen } from '../../components/connected';
import {
  useAppSelector,
  useFields,
  useRefusedBody,
  useSubmit,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { selectAgency } from '../../redux/selectors';
import { newId } from '../../services/newId';
import { RecordFallback, SameEmail, useEditedRecord } from '../records';
import { ClientField } from './ClientField';
import type { ClientParams } from './screens';

type Props = {
  contact: Contact | undefined;
  params: NonNullable<ClientParams['ContactForm']>;
};

const ContactForm = ({
  contact,
  params: { fix, sourceEmailId, ...prefilled },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { back, replace } = useScreens();
  const { country } = useAppSelector(selectAgency);
  const submit = useSubmit();
  const refused = useRefusedBody<Partial<Contact>>(fix);
  const [id] = useState(() => contact?.id ?? refused?.id ?? newId());
  const start = { ...prefilled, ...contact, ...refused };
  const form = useFields(
    {
      firstName: start.firstName ?? '',
      lastName: start.lastName ?? '',
      email: start.email ?? '',
      phone: displayPhone(start.phone ?? '', country),
      position: start.position ?? '',
      clientId: start.clientId ?? '',
    },
    values => ({
      ...errorsIn(newContactSchema, values),
      ...checkPerson(values),
    }),
  );

  const save = (): Promise<void> =>
    form.submit(async values => {
      const outcome = await (contact
        ? submit(
            'updateContact',
            { params: { id }, body: { ...refused, ...form.changes } },
            fix,
          )
        : submit(
            'createContact',
            { body: { sourceEmailId, ...refused, ...values, id } },
            fix,
          ));
      if (outcome.status === 'refused') {
        return outcome.problem;
      }
      // The client or the mail that the form was opened from shows the new contact.
      const showsBehind = contact || fix || sourceEmailId || prefilled.clientId;
      return showsBehind ? back() : replace('Contact', { id });
    });

  const email = form.text('email', 'phone');
  const phone = form.text('phone', 'position');
  const validEmail = emailField.safeParse(email.value).data;
  const needsEither = Boolean(email.error) && !email.value.trim();

  return (
    <FormScreen
      title={t(contact ? 'contacts.edit' : 'contacts.new')}
      form={form}
      saveLabel={t('contacts.save')}
      onSave={save}
    >
      <Columns>
        <Field
          kind="name"
          label={t('contacts.firstName')}
          onShortcutSubmit={save}
          {...form.text('firstName', 'lastName')}
        />
        <Field
          kind="name"
          label={t('contacts.lastName')}
          onShortcutSubmit={save}
          {...form.text('lastName', 'email')}
        />
      </Columns>
      <Field
        kind="email"
        label={t('contacts.email')}
        placeholder={t('contacts.emailPlaceholder')}
        onShortcutSubmit={save}
        {...email}
      />
      {validEmail ? (
        <SameEmail recordType="contact" recordId={id} email={validEmail} />
      ) : null}
      <Field
        kind="phone"
        label={t('contacts.phone')}
        placeholder={t('contacts.phonePlaceholder')}
        onShortcutSubmit={save}
        {...phone}
        error={phone.error ?? needsEither}
      />
      <Field
        label={t('contacts.position')}
        placeholder={t('contacts.positionPlaceholder')}
        onShortcutSubmit={save}
        {...form.text('position')}
      />
      <ClientField
        {...form.control('clientId')}
        initialName={contact?.clientName}
      />
    </FormScreen>
  );
};

const ContactFormScreen = ({
  route: { params = {} },
}: ScreenProps<'ContactForm'>): ReactElement => {
  const read = useEditedRecord('contact', params.id);
  return params.id && !read.data ? (
    <RecordFallback type="contact" read={read} />
  ) : (
    <ContactForm contact={read.data} params={params} />
  );
};

export default ContactFormScreen;
