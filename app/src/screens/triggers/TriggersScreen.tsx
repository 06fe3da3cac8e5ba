import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SectionTabs, TopBar } from '../../components';
import { SyncBanner } from '../../components/connected';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { TriggerList } from './components/TriggerList';
import { TriggerLog } from './components/TriggerLog';

const sections = ['triggers', 'log'] as const;

const TriggersScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const [section, setSection] = useState<(typeof sections)[number]>('triggers');

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('triggers.title')} onBack={back} />
      <SyncBanner />
      <SectionTabs
        tabs={sections.map(key => ({ key, label: t(`triggers.tabs.${key}`) }))}
        active={section}
        onChange={setSection}
      />
      {section === 'log' ? <TriggerLog /> : <TriggerList />}
    </Screen>
  );
};

export default TriggersScreen;
