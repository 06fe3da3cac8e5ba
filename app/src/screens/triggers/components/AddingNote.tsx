import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetaItem } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectFirstStageId, selectTemplateNames } from '../selectors';

/** Says so, if adding someone to a job mails them. */
export const AddingNote = (): ReactElement | null => {
  const { t } = useTranslation();
  const template = useAppSelector(state =>
    selectTemplateNames(state, selectFirstStageId(state)),
  ).join(', ');
  return template ? (
    <MetaItem
      icon="email-outline"
      label={t('triggers.eachAdded', { template })}
    />
  ) : null;
};
