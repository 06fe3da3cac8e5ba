import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FooterBar,
  List,
  Row,
  Screen,
  TopBar,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { SampleText } from './components/SampleText';
import { useTemplates } from './useTemplates';

const TemplatesScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { open, back } = useScreens();
  const { templates, read } = useTemplates();

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('templates.title')} onBack={back} />
      <SyncBanner />
      <List
        layout="grouped"
        underDock={false}
        data={templates}
        renderItem={({ item: { id, name, subject } }) => (
          <Row
            chevron
            icon="text-box-outline"
            hue="teal"
            title={name}
            subtitle={<SampleText text={subject} />}
            numberOfLines={1}
            onPress={() => open('TemplateForm', { id })}
          />
        )}
        onRefresh={read.reload}
        ListEmptyComponent={
          <ReadFallback read={read} errorTitle={t('templates.loadFailed')}>
            <EmptyState
              icon="text-box-outline"
              title={t('templates.empty')}
              detail={t('templates.emptyDetail')}
            />
          </ReadFallback>
        }
      />
      <FooterBar>
        <Button
          icon="plus"
          label={t('templates.new')}
          onPress={() => open('TemplateForm')}
        />
      </FooterBar>
    </Screen>
  );
};

export default TemplatesScreen;
