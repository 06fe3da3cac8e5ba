import { recordName, type Entities, type RecordType } from '@deskhand/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, type MenuItem } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useMemberName, useQueue } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { usePersonRights } from '../../deleted/usePersonRights';
import { getRecordRoute } from '../../../api/getRecordRoute';
import { OwnerSheet } from './OwnerSheet';

export type MenuItems = ComponentProps<typeof MenuSheet>['items'];

type Props = {
  record: Entities[RecordType];
  extraItems?: MenuItems;
  deleteItem: MenuItem;
};

/** The button in the top bar, and all that it opens. */
export const RecordMenu = ({
  record,
  extraItems = [],
  deleteItem,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [sheet, setSheet] = useState<'menu' | 'owner'>();
  const memberName = useMemberName();
  const queue = useQueue();
  const { back } = useScreens();
  const rights = usePersonRights(
    {
      recordType: record.entity,
      recordId: record.id,
      name: recordName(record),
    },
    back,
  );
  const close = (): void => setSheet(undefined);

  async function changeOwner(ownerId: string): Promise<void> {
    const request = { params: { id: record.id }, body: { ownerId } };
    if (
      ownerId !== record.ownerId &&
      (await queue(getRecordRoute('update', record.entity), request))
    ) {
      showToast({
        message: t('records.ownerChanged', { name: memberName(ownerId) }),
      });
    }
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setSheet('menu')}
      />
      <MenuSheet
        visible={sheet === 'menu'}
        onClose={close}
        title={recordName(record)}
        items={[
          ...extraItems,
          {
            label: t('records.changeOwner'),
            detail: memberName(record.ownerId),
            icon: 'account-switch-outline',
            onPress: () => setSheet('owner'),
          },
          rights.exportItem,
          deleteItem,
          rights.eraseItem,
        ]}
      />
      <OwnerSheet
        visible={sheet === 'owner'}
        onClose={close}
        value={record.ownerId}
        onChange={changeOwner}
      />
      {rights.dialog}
    </>
  );
};
