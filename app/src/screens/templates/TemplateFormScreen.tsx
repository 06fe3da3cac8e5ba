import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody, TopBar } from '../../components';
import { ReadFallback } from '../../components/connected';
import { useAppSelector, useRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { TemplateForm } from './components/TemplateForm';

const TemplateFormScreen = ({
  route: { params },
}: ScreenProps<'TemplateForm'>): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const id = params?.id;
  const read = useRead('getTemplate', id ? { params: { id } } : undefined);
  const template =
    useAppSelector(state => state.cache.template[id ?? '']) ?? read.data;

  return id && !template ? (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('templates.edit')} onClose={back} />
      <ScrollBody>
        <ReadFallback read={read} errorTitle={t('templates.loadFailed')} />
      </ScrollBody>
    </Screen>
  ) : (
    <TemplateForm template={template} />
  );
};

export default TemplateFormScreen;
