import { countCards, isFilledBy, type BodyOf, type Job } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/connected';
import {
  useAppSelector,
  useFields,
  useRefusedBody,
  useSubmit,
} from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectRecords, selectStages } from '../../../redux/selectors';
import { FillJobDialog } from '../components/FillJobDialog';
import { useChangeStatus } from '../useChangeStatus';
import { JobFormFields } from './JobFormFields';
import { checkValues, pickFields, toFields, toValues } from './jobValues';

type Props = { job: Job; fix?: string };

export const EditJobForm = ({ job, fix }: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const submit = useSubmit();
  const changeStatus = useChangeStatus();
  const latest =
    useAppSelector(state => selectRecords(state).job[job.id]) ?? job;
  const placedCount = countCards(
    latest,
    useAppSelector(selectStages),
    'placed',
  );
  const refused = useRefusedBody<BodyOf<'updateJob'>>(fix);
  const form = useFields(toValues({ ...job, ...refused }), checkValues);
  const [question, setQuestion] = useState<{ answer(fill: boolean): void }>();

  async function offerToFill(): Promise<void> {
    const fill = await new Promise(answer => setQuestion({ answer }));
    setQuestion(undefined);
    if (fill) {
      await changeStatus(job.id, 'filled');
    }
  }

  const save = (): Promise<void> =>
    form.submit(async values => {
      const changed = Object.keys({ ...refused, ...form.changes });
      const body = pickFields(toFields(values), changed);
      if (changed.length > 0) {
        const outcome = await submit(
          'updateJob',
          { params: { id: job.id }, body },
          fix,
        );
        if (outcome.status === 'refused') {
          return outcome.problem;
        }
      }
      const { openings = latest.openings } = body;
      if (
        openings < latest.openings &&
        isFilledBy({ ...latest, openings }, placedCount)
      ) {
        await offerToFill();
      }
      return back();
    });

  return (
    <>
      <FormScreen
        title={t('jobs.menu.edit')}
        form={form}
        saveLabel={t('jobs.form.save')}
        onSave={save}
      >
        <JobFormFields form={form} clientName={job.clientName} onSave={save} />
      </FormScreen>
      <FillJobDialog
        jobId={job.id}
        visible={question !== undefined}
        cause={t('jobs.fill.noOpeningLeft')}
        onFill={() => question?.answer(true)}
        onClose={() => question?.answer(false)}
      />
    </>
  );
};
