import {
  errorsIn,
  fullName,
  newShortlistSchema,
  type Application,
  type Job,
  type RequestOf,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Field, MetaItem } from '../../../components';
import { FormScreen, SyncBanner } from '../../../components/connected';
import { useToast } from '../../../context/ToastContext';
import {
  useAppSelector,
  usePersistedFields,
  useRead,
  useSubmit,
} from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { newId } from '../../../services/newId';
import { ContactChoices } from '../../clients/ContactChoices';
import { buildSendingToast } from '../../mail/sendingToast';
import { selectSendingWarnings } from '../selectors';
import { ShortlistedCard } from './ShortlistedCard';

type Props = { job: Job; cards: Application[] };

type Values = {
  contactIds: string[];
  subject: string;
  bodyText: string;
  /** `remarks` and `resumes` are keyed by application id. */
  remarks: Record<string, string>;
  resumes: Record<string, boolean>;
};

export const ShortlistForm = ({ job, cards }: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { showToast } = useToast();
  const submit = useSubmit();
  useRead('getBackgrounds', {
    query: { candidateIds: cards.map(card => card.candidateId).join() },
  });
  const namesWithWarnings = useAppSelector(state =>
    cards
      .filter(card => selectSendingWarnings(state, card, job).length > 0)
      .map(card => fullName(card.candidate))
      .join(', '),
  );

  const buildRequestBody = ({
    remarks,
    resumes,
    ...mail
  }: Values): RequestOf<'sendShortlist'>['body'] => ({
    ...mail,
    cards: cards.map(({ id }) => ({
      applicationId: id,
      remark: remarks[id],
      attachResume: resumes[id],
    })),
  });
  const textParams = { count: cards.length, job: job.title };
  const form = usePersistedFields<Values>(
    `shortlist-${job.id}`,
    {
      contactIds: [],
      subject: t('shortlists.subject', textParams),
      bodyText: t('shortlists.message', textParams),
      remarks: {},
      resumes: {},
    },
    values => errorsIn(newShortlistSchema, buildRequestBody(values)),
  );

  const sendShortlist = (): Promise<void> =>
    form.submit(async values => {
      const outcome = await submit('sendShortlist', {
        params: { id: job.id },
        body: { ...buildRequestBody(values), id: newId() },
      });
      if (outcome.status === 'refused') {
        return outcome.problem;
      }
      showToast(buildSendingToast(outcome.status === 'accepted'));
      return back();
    });

  return (
    <FormScreen
      title={t('shortlists.title')}
      form={form}
      saveLabel={t('shortlists.send', textParams)}
      onSave={sendShortlist}
      header={<SyncBanner />}
    >
      {namesWithWarnings ? (
        <Banner
          hue="amber"
          message={t('shortlists.check')}
          detail={t('shortlists.checkBelow', { names: namesWithWarnings })}
        />
      ) : null}
      <ContactChoices
        label={t('shortlists.to', { client: job.clientName })}
        clientId={job.clientId}
        value={form.values.contactIds}
        onChange={ids => form.set('contactIds', ids)}
      />
      <Field label={t('mail.subject')} {...form.text('subject', 'bodyText')} />
      <Field
        multiline
        minLines={4}
        label={t('mail.body')}
        onShortcutSubmit={sendShortlist}
        {...form.text('bodyText')}
      />
      <MetaItem
        icon="shield-account-outline"
        label={t('shortlists.discreet')}
      />
      {cards.map(card => (
        <ShortlistedCard
          key={card.id}
          card={card}
          job={job}
          remark={form.text(`remarks.${card.id}`)}
          attachResume={form.values.resumes[card.id] ?? false}
          onAttachResume={attach => form.set(`resumes.${card.id}`, attach)}
        />
      ))}
    </FormScreen>
  );
};
