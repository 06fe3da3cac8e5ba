import type { Candidate, FileRef } from '@deskhand/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FileRow,
  Icon,
  IconButton,
  LinkButton,
  Row,
  RowGroup,
} from '../../../components';
import { formatRelativeTime } from '../../../format';
import { useAppSelector, useQueue, useRead } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { useFileActions } from '../../files/useFileActions';

type Props = { candidate: Candidate };

export const ResumeVersions = ({ candidate }: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const queue = useQueue();
  const fileActions = useFileActions();
  const [unfolded, setUnfolded] = useState(false);
  const { id, resumeFileId } = candidate;
  const params = { id };
  useRead('listResumes', candidate.version > 0 ? { params } : undefined);
  const files = useAppSelector(state => state.cache.file);
  const current = resumeFileId ? files[resumeFileId] : undefined;
  const earlier = Object.values(files)
    .filter(file => file.candidateId === id && file !== current)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));

  const show = (fileId: string): void =>
    open('Resume', { fileId, candidateId: id });
  const rowOf = (file: FileRef): ComponentProps<typeof FileRow> => ({
    name: file.name,
    sizeBytes: file.size,
    detail:
      file.id === fileActions.downloadingId
        ? t('files.downloading')
        : formatRelativeTime(file.createdAt),
    onPress: () => show(file.id),
  });

  return (
    <RowGroup>
      {current && (
        <FileRow
          {...rowOf(current)}
          action={
            <IconButton
              icon="tray-arrow-down"
              color="inkSoft"
              label={t('files.open', { name: current.name })}
              onPress={() => fileActions.open(current)}
            />
          }
        />
      )}
      {resumeFileId && !current ? (
        <FileRow name={t('files.resume')} onPress={() => show(resumeFileId)} />
      ) : null}
      {earlier.length > 0 && (
        <Row
          icon="history"
          title={t('candidates.resume.earlier', { count: earlier.length })}
          titleVariant="body"
          aria-expanded={unfolded}
          trailing={<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {unfolded &&
        earlier.map(file => (
          <FileRow
            key={file.id}
            {...rowOf(file)}
            action={
              <LinkButton
                small
                label={t('candidates.resume.makeCurrent')}
                aria-label={t('candidates.resume.makeCurrentNamed', {
                  name: file.name,
                })}
                onPress={() =>
                  queue('updateCandidate', {
                    params,
                    body: { resumeFileId: file.id },
                  })
                }
              />
            }
          />
        ))}
    </RowGroup>
  );
};
