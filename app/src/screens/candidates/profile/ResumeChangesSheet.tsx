import type { Candidate, ParsedResume } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, Sheet } from '../../../components';
import { useQueue } from '../../../hooks';
import { ProposalList } from '../components/ProposalList';
import { doubtIn } from '../form/useResumeReview';
import { useProposals } from '../useProposals';

type Props = { candidate: Candidate; parsed: ParsedResume };

/** Opens once, if a new resume says anything that the profile does not. */
export const ResumeChangesSheet = ({
  candidate,
  parsed,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const queue = useQueue();
  const proposals = useProposals(candidate, parsed, field =>
    doubtIn(parsed, field),
  );
  const [visible, setVisible] = useState(proposals.all.length > 0);
  const close = (): void => setVisible(false);

  function accept(): void {
    close();
    queue('updateCandidate', {
      params: { id: candidate.id },
      body: proposals.patch,
    });
  }

  return (
    <Sheet
      visible={visible}
      onClose={close}
      title={t('candidates.proposals.inResume')}
      subtitle={t('candidates.proposals.help')}
      leading={<IconTile round icon="file-account-outline" size={48} />}
      footer={
        <>
          <Button
            label={t('candidates.proposals.accept')}
            disabled={Object.keys(proposals.patch).length === 0}
            onPress={accept}
          />
          <Button
            variant="quiet"
            label={t('candidates.proposals.decline')}
            onPress={close}
          />
        </>
      }
    >
      <ProposalList existing={candidate} proposals={proposals} />
    </Sheet>
  );
};
