import type { ColumnTarget, SheetPreview, SheetType } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTabs } from '../../../components';
import { ColumnRows } from './ColumnRows';
import { PreviewRows } from './PreviewRows';
import { ProblemRows } from './ProblemRows';

type Props = {
  type: SheetType;
  draft: SheetPreview;
  onMap: (mapping: ColumnTarget[]) => void;
};

const tabs = ['columns', 'preview', 'problems'] as const;

export const ReviewTabs = ({ type, draft, onMap }: Props): ReactElement => {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('columns');
  return (
    <>
      <SectionTabs
        flush
        tabs={tabs.map(key => ({
          key,
          label: t(`imports.review.tabs.${key}`),
        }))}
        active={tab}
        onChange={setTab}
      />
      {tab === 'columns' && (
        <ColumnRows
          type={type}
          columns={draft.columns}
          mapping={draft.mapping}
          onChange={onMap}
        />
      )}
      {tab === 'preview' && (
        <PreviewRows
          type={type}
          preview={draft.preview}
          forecast={draft.forecast}
        />
      )}
      {tab === 'problems' && <ProblemRows problems={draft.problems} />}
    </>
  );
};
