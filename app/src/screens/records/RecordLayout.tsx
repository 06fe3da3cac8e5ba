import { recordName, type Entities } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  Screen,
  SectionTabs,
  TopBar,
  type MenuItem,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import type { Read } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { Fold } from './components/Fold';
import { RecordHead, type RecordHeadProps } from './components/RecordHead';
import { RecordMenu, type MenuItems } from './components/RecordMenu';
import { useFoldingHead, type SectionScroll } from './useFoldingHead';

export type Section = {
  key: string;
  label: string;
  /** Fills the space under the tabs. Its list or scroll view takes `scroll` as props. */
  render(scroll: SectionScroll): ReactNode;
};

type Props = RecordHeadProps & {
  record: Entities['candidate' | 'contact' | 'client'];
  read: Read<unknown>;
  deletion: { menuItem: MenuItem; dialogs: ReactNode };
  sections: readonly [Section, ...Section[]];
  /** The key of the section on show; otherwise the first one shows. */
  section: string | undefined;
  onSection: (key: string) => void;
  onEdit: () => void;
  menuItems?: MenuItems;
  /** The screen's own sheets and dialogs. */
  children?: ReactNode;
};

/** The detail screen of a candidate, contact or client. */
export const RecordLayout = ({
  record,
  read,
  deletion,
  sections,
  section,
  onSection,
  onEdit,
  menuItems,
  children,
  ...headProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const shown = sections.find(({ key }) => key === section) ?? sections[0];
  const head = useFoldingHead(shown.key);

  return (
    <Screen>
      <TopBar
        onBack={back}
        title={head.folded ? recordName(record) : undefined}
      >
        <IconButton
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => onEdit()}
        />
        <RecordMenu
          record={record}
          extraItems={menuItems}
          deleteItem={deletion.menuItem}
        />
      </TopBar>
      <Fold head={head}>
        <RecordHead record={record} {...headProps} />
      </Fold>
      <SectionTabs tabs={sections} active={shown.key} onChange={onSection} />
      <SyncBanner read={read} />
      <View key={shown.key} style={styles.section}>
        {shown.render(head.scroll)}
      </View>
      {deletion.dialogs}
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({ section: { flex: 1 } });
