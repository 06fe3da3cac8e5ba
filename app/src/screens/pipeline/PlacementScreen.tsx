import {
  errorsIn,
  fullName,
  placementSchema,
  type Application,
  type Job,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, DateField, Field, Row, RowGroup } from '../../components';
import { FormScreen } from '../../components/connected';
import { useToast } from '../../context/ToastContext';
import { joinDetails } from '../../format';
import { useFields, useSubmit } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { WithCards } from '../records/WithCards';

type Props = { card: Application; job: Job };

const PlacementForm = ({ card, job }: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { showToast } = useToast();
  const submit = useSubmit();
  const form = useFields(
    { startDate: card.startDate, pay: card.pay ?? '', fee: card.fee ?? '' },
    values => errorsIn(placementSchema, values),
  );
  const name = fullName(card.candidate);
  const { currency, salaryPeriod } = job;
  const terms = placementSchema.safeParse(form.values).data;
  const feePercent =
    Math.round((1000 * Number(terms?.fee)) / Number(terms?.pay)) / 10;
  const showsShare =
    salaryPeriod === 'year' && feePercent > 0 && feePercent <= 100;

  const save = (): Promise<void> =>
    form.submit(async () => {
      const outcome = await submit('updatePlacement', {
        params: { id: card.id },
        body: form.changes,
      });
      if (outcome.status === 'refused') {
        return outcome.problem;
      }
      showToast({ message: t('pipeline.placement.saved') });
      return back();
    });

  return (
    <FormScreen
      title={t('pipeline.placement.title')}
      form={form}
      saveLabel={t('pipeline.placement.save')}
      onSave={save}
    >
      <RowGroup>
        <Row
          leading={<Avatar name={name} />}
          title={name}
          subtitle={joinDetails(job.title, job.clientName)}
        />
      </RowGroup>
      <DateField
        label={t('pipeline.placement.startDate')}
        onClear={() => form.set('startDate', null)}
        {...form.control('startDate')}
      />
      <Field
        kind="number"
        inputMode="decimal"
        label={t(`pipeline.placement.payLabel.${salaryPeriod}`, { currency })}
        {...form.text('pay', 'fee')}
      />
      <Field
        kind="number"
        inputMode="decimal"
        label={t('pipeline.placement.feeLabel', { currency })}
        hint={
          showsShare
            ? t('pipeline.placement.feeShare', { percent: feePercent })
            : undefined
        }
        onShortcutSubmit={save}
        {...form.text('fee')}
      />
    </FormScreen>
  );
};

const PlacementScreen = ({
  route: { params },
}: ScreenProps<'Placement'>): ReactElement => (
  <WithCards jobId={params.jobId} ids={[params.id]}>
    {(job, [card]) => <PlacementForm card={card} job={job} />}
  </WithCards>
);

export default PlacementScreen;
