import { boardAccountFields, type JobBoard } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, SectionLabel, Span } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';
import { selectFeedChoices } from '../selectors';
import { BoardAccountSheet } from './BoardAccountSheet';

type Props = { board: JobBoard };

export const BoardAccount = ({ board }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const choices = useAppSelector(selectFeedChoices);
  const online = useAppSelector(selectOnline);
  // Each opening gets a new key, and so a fresh form.
  const [sheet, setSheet] = useState({ key: 0, visible: false });
  const fields = boardAccountFields[board];
  const named = { board: t(`feeds.boards.names.${board}`) };
  const title = t('feeds.boards.account', named);

  return fields.length === 0 ? null : (
    <View>
      <SectionLabel label={title} />
      <RowGroup>
        {fields.map(field => (
          <Row
            key={field}
            chevron
            title={t(`feeds.boards.${field}`)}
            subtitle={
              choices[field] ?? (
                <Span color="amberInk">{t('feeds.boards.needed', named)}</Span>
              )
            }
            disabled={!online}
            onPress={() => setSheet({ key: sheet.key + 1, visible: true })}
          />
        ))}
      </RowGroup>
      <BoardAccountSheet
        key={sheet.key}
        board={board}
        title={title}
        visible={sheet.visible}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </View>
  );
};
