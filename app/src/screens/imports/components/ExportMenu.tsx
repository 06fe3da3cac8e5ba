import {
  SEARCH_TYPES,
  type SearchCriteria,
  type SearchType,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';
import { useDownload } from '../../files/useDownload';
import { getRecordRoute } from '../../../api/getRecordRoute';
import { typeIcons } from '../icons';

type Props = {
  criteria: SearchCriteria;
  visible: boolean;
  onClose: () => void;
};

/** A file holds one type of record, so a search of everything offers each type. */
export const ExportMenu = ({
  criteria: { type: only, ...query },
  ...sheet
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { download } = useDownload();
  const online = useAppSelector(selectOnline);
  const types = only ? [only] : (Object.keys(SEARCH_TYPES) as SearchType[]);
  const scope = Object.values(query).some(Boolean)
    ? 'imports.export.matching'
    : 'imports.export.all';
  return (
    <MenuSheet
      {...sheet}
      title={t('imports.export.csv')}
      items={types.map(type => ({
        ...typeIcons[type],
        label: t(`imports.types.${type}`),
        detail: t(online ? scope : 'common.needsConnection'),
        disabled: !online,
        onPress: () =>
          download(
            `${getRecordRoute('export', SEARCH_TYPES[type])}s`,
            { query },
            `${type}.csv`,
          ),
      }))}
    />
  );
};
