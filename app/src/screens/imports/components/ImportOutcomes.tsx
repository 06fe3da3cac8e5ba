import type { Import } from '@deskhand/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components';
import { useScreens } from '../../../navigation/useScreens';
import { useDownload } from '../../files/useDownload';

type Props = { run: Import; isUndone: boolean };

const ofImport = [
  'created',
  'updated',
  'skipped',
  'waiting',
  'rejected',
] as const;
const ofUndo = ['undone', 'spared'] as const;

type Outcome = (typeof ofImport | typeof ofUndo)[number];

export const ImportOutcomes = ({ run, isUndone }: Props): ReactNode => {
  const { t } = useTranslation();
  const { open, openTab } = useScreens();
  const { download } = useDownload();
  const outcomes: readonly Outcome[] = isUndone ? ofUndo : ofImport;
  const shown = outcomes.filter(outcome => run[outcome] > 0);
  const rows: Record<Outcome, Partial<ComponentProps<typeof Row>>> = {
    created: { icon: 'plus', hue: 'good', onPress: () => openTab('Search') },
    updated: { icon: 'pencil-outline', hue: 'brand' },
    skipped: { icon: 'content-duplicate', hue: 'slate' },
    waiting: {
      icon: 'file-eye-outline',
      hue: 'amber',
      onPress: () => open('NewResumes'),
    },
    rejected: {
      icon: 'close-circle-outline',
      hue: 'bad',
      onPress: () =>
        download(
          'downloadRejectedRows',
          { params: { id: run.id } },
          'rejected-rows.csv',
        ),
    },
    undone: { icon: 'undo', hue: 'slate' },
    spared: { icon: 'shield-check-outline', hue: 'good' },
  };

  return (
    shown.length > 0 && (
      <RowGroup>
        {shown.map(outcome => (
          <Row
            key={outcome}
            {...rows[outcome]}
            chevron={!!rows[outcome].onPress}
            title={t(`imports.outcomes.${outcome}`, { count: run[outcome] })}
            subtitle={t(`imports.outcomeDetails.${outcome}`)}
          />
        ))}
      </RowGroup>
    )
  );
};
