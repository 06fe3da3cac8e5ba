import type { Candidate } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Row, RowGroup } from '../../../components';
import { joinDetails } from '../../../format';
import { showPeriod } from '../../../format/history';
import { FileText } from '../../files/components/FileText';

type Props = { candidate: Candidate };

/** The resume, or without one the work history that was typed in. */
export const ReviewBackground = ({ candidate }: Props): ReactElement => {
  const { t } = useTranslation();
  return candidate.resumeFileId ? (
    <FileText fileId={candidate.resumeFileId} />
  ) : (
    <>
      <RowGroup>
        {candidate.employments.map((work, index) => (
          <Row
            key={index}
            title={joinDetails(work.title, work.employer)}
            subtitle={showPeriod(work)}
          />
        ))}
      </RowGroup>
      <EmptyState
        compact
        icon="file-outline"
        hue="slate"
        title={t('pipeline.review.noResume')}
      />
    </>
  );
};
