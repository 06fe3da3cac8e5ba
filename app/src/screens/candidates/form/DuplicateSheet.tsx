import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Columns, IconTile, Sheet } from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useRead, useServerAction } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { useFile } from '../../files/useFile';
import { ChoiceRow } from '../components/ChoiceRow';
import { ProposalList } from '../components/ProposalList';
import { useProposals } from '../useProposals';
import { ExistingCandidate } from './ExistingCandidate';
import type { CandidateForm } from './useCandidateForm';

type Props = { form: CandidateForm };

export const DuplicateSheet = ({ form }: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { openRecord } = useScreens();
  const restoring = useServerAction();
  const { duplicate, values, review } = form;
  const id = duplicate.warning?.existingId ?? '';
  const request = { params: { id } };
  const read = useRead('getCandidateOverview', id ? request : undefined, {
    live: duplicate.visible,
  });

  const existing = read.data?.candidate;
  const target =
    duplicate.canUpdate && !existing?.deletedAt ? existing : undefined;
  const proposals = useProposals(target, values, review.doubtAbout);
  const { resumeFileId } = values;
  const file = useFile(resumeFileId);
  const newResume =
    target && resumeFileId && resumeFileId !== target.resumeFileId;
  const [attach, setAttach] = useState(true);
  const hasNews = Boolean(newResume) || proposals.all.length > 0;
  const canUpdate = target && (hasNews || duplicate.handsOver);

  const update = (): Promise<void> =>
    duplicate.updateExisting(id, {
      ...proposals.patch,
      ...(newResume && attach && { resumeFileId }),
    });
  const restore = (): Promise<void> =>
    restoring.run(() => call('restoreCandidate', request).then(read.reload));

  const openExisting = (
    <Button
      variant={canUpdate ? 'outline' : 'solid'}
      label={t('candidates.duplicate.open')}
      onPress={() => {
        duplicate.dismiss();
        openRecord('candidate', id);
      }}
    />
  );
  const saveAnyway = (
    <Button
      variant="outline"
      label={t('candidates.duplicate.saveAnyway')}
      disabled={form.busy}
      onPress={duplicate.saveAnyway}
    />
  );
  const footer = canUpdate ? (
    <>
      <Button
        label={t(`candidates.duplicate.${hasNews ? 'update' : 'use'}`)}
        busy={form.busy}
        onPress={update}
      />
      <Columns>
        {openExisting}
        {saveAnyway}
      </Columns>
    </>
  ) : (
    <>
      {existing?.deletedAt ? (
        <Button
          label={t('candidates.duplicate.restore')}
          busy={restoring.busy}
          onPress={restore}
        />
      ) : (
        openExisting
      )}
      {saveAnyway}
    </>
  );

  return (
    <Sheet
      visible={duplicate.visible}
      onClose={duplicate.dismiss}
      title={t('candidates.duplicate.title')}
      subtitle={Object.values(duplicate.warning?.fields ?? {})[0]}
      leading={
        <IconTile round icon="account-multiple-outline" hue="amber" size={48} />
      }
      footer={read.status !== 'loading' && footer}
    >
      {read.data ? (
        <ExistingCandidate {...read.data} />
      ) : (
        <ReadFallback
          compact
          read={read}
          errorTitle={t('records.loadFailed.candidate')}
        />
      )}
      {target && hasNews && (
        <ProposalList
          label={t(`candidates.proposals.${newResume ? 'inResume' : 'inForm'}`)}
          existing={target}
          proposals={proposals}
        >
          {newResume ? (
            <ChoiceRow
              label={t('files.resume')}
              checked={attach}
              onChange={setAttach}
            >
              {file?.name}
            </ChoiceRow>
          ) : null}
        </ProposalList>
      )}
    </Sheet>
  );
};
