import type { SearchCriteria } from '@deskhand/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectIsManager } from '../../../redux/selectors';
import { ExportMenu } from './ExportMenu';

type Props = { criteria: SearchCriteria };

export const ExportSearchButton = ({ criteria }: Props): ReactNode => {
  const { t } = useTranslation();
  const isManager = useAppSelector(selectIsManager);
  const [choosing, setChoosing] = useState(false);
  return (
    isManager && (
      <>
        <IconButton
          icon="export-variant"
          label={t('imports.export.csv')}
          onPress={() => setChoosing(true)}
        />
        <ExportMenu
          criteria={criteria}
          visible={choosing}
          onClose={() => setChoosing(false)}
        />
      </>
    )
  );
};
