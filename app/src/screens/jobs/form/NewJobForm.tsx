import {
  blankJob,
  countCards,
  takesCandidates,
  type BodyOf,
  type Job,
} from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../../components';
import { FormScreen } from '../../../components/connected';
import { useToast } from '../../../context/ToastContext';
import {
  useAppSelector,
  useFields,
  useRefusedBody,
  useSubmit,
} from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectAgency, selectMe, selectStages } from '../../../redux/selectors';
import { newId } from '../../../services/newId';
import { placeFieldsOf } from '../../feeds/placeFields';
import { useChangeStatus } from '../useChangeStatus';
import { useCopyItem } from '../useCopyItem';
import { JobFormFields } from './JobFormFields';
import { checkValues, toFields, toValues } from './jobValues';

type Props = { original?: Job; clientId?: string; fix?: string };

/** A new draft, blank or copied from another job. */
export const NewJobForm = ({
  original,
  clientId = '',
  fix,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { replace } = useScreens();
  const { showToast } = useToast();
  const submit = useSubmit();
  const changeStatus = useChangeStatus();
  const copyItem = useCopyItem();
  const { currency } = useAppSelector(selectAgency);
  const me = useAppSelector(selectMe);
  const stages = useAppSelector(selectStages);
  const refused = useRefusedBody<BodyOf<'createJob'>>(fix);
  const form = useFields(
    toValues({
      ...blankJob(currency),
      title: '',
      clientId,
      ...original,
      ownerId: me.id,
      ...refused,
    }),
    checkValues,
  );
  const [takeAlong, setTakeAlong] = useState(original?.status === 'filled');
  const unplacedCount =
    original && !takesCandidates(original.status)
      ? countCards(original, stages) - countCards(original, stages, 'placed')
      : 0;

  const save = (): Promise<void> =>
    form.submit(async values => {
      const id = refused?.id ?? newId();
      const candidatesFrom = takeAlong ? original?.id : refused?.candidatesFrom;
      const place =
        original?.location === values.location && placeFieldsOf(original);
      const body = { ...toFields(values), ...place, id, candidatesFrom };
      const outcome = await submit('createJob', { body }, fix);
      if (outcome.status === 'refused') {
        return outcome.problem;
      }
      replace('Job', { id });
      return showToast({
        message: t('jobs.form.saved'),
        action: {
          label: t('jobs.form.open'),
          onPress: () => changeStatus(id, 'open'),
        },
      });
    });

  return (
    <FormScreen
      title={original ? copyItem(original).label : t('jobs.new')}
      form={form}
      saveLabel={t('jobs.form.save')}
      onSave={save}
    >
      {unplacedCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('jobs.form.takeAlong', { count: unplacedCount })}
            subtitle={t('jobs.form.takeAlongDetail')}
            checked={takeAlong}
            onChange={setTakeAlong}
          />
        </RowGroup>
      )}
      <JobFormFields
        form={form}
        clientName={original?.clientName}
        onSave={save}
      />
    </FormScreen>
  );
};
