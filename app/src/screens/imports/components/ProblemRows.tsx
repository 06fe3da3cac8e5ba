import type { SheetPreview } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Row, RowGroup, SectionLabel } from '../../../components';
import { joinDetails } from '../../../format';

type Props = Pick<SheetPreview, 'problems'>;

const groups = [
  {
    rejected: true,
    label: 'leftOut',
    icon: 'close-circle-outline',
    hue: 'bad',
  },
  { rejected: false, label: 'keptInNote', icon: 'alert-outline', hue: 'amber' },
] as const;

export const ProblemRows = ({ problems }: Props): ReactElement => {
  const { t } = useTranslation();
  if (problems.length === 0) {
    return (
      <EmptyState
        compact
        icon="check"
        hue="good"
        title={t('imports.review.noProblems')}
      />
    );
  }
  return (
    <>
      {groups.map(({ rejected, label, ...look }) => {
        const rows = problems.filter(problem => problem.rejected === rejected);
        return (
          rows.length > 0 && (
            <View key={label}>
              <SectionLabel label={t(`imports.review.${label}`)} />
              <RowGroup>
                {rows.map(({ row, name, message }, index) => (
                  <Row
                    key={index}
                    {...look}
                    title={joinDetails(t('imports.review.row', { row }), name)}
                    subtitle={message}
                  />
                ))}
              </RowGroup>
            </View>
          )
        );
      })}
    </>
  );
};
