import {
  displayPhone,
  type SheetPreview,
  type SheetType,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  EmptyState,
  Row,
  RowGroup,
  SectionLabel,
} from '../../../components';
import { joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { selectAgency } from '../../../redux/selectors';

type Props = Pick<SheetPreview, 'preview' | 'forecast'> & { type: SheetType };

const outcomes = ['new', 'duplicate'] as const;

export const PreviewRows = ({
  type,
  preview,
  forecast,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { country } = useAppSelector(selectAgency);

  if (preview.length === 0) {
    return (
      <EmptyState
        compact
        icon="table-off"
        hue="slate"
        title={t('imports.review.nothing')}
        detail={t('imports.review.nothingDetail')}
      />
    );
  }
  return (
    <>
      {outcomes.map(outcome => {
        const rows = preview.filter(
          row => row.duplicate === (outcome === 'duplicate'),
        );
        const count = forecast[outcome];
        return (
          count > 0 && (
            <View key={outcome}>
              <SectionLabel
                label={joinDetails(
                  t(`imports.review.forecast.${outcome}`, { count }),
                  rows.length < count &&
                    t('imports.review.firstOf', { shown: rows.length, count }),
                )}
              />
              <RowGroup>
                {rows.map(({ row, name, details, email, phone }) => (
                  <Row
                    key={row}
                    leading={<Avatar name={name} firm={type === 'clients'} />}
                    title={name}
                    subtitle={[
                      joinDetails(...details),
                      email,
                      phone && displayPhone(phone, country),
                    ]
                      .filter(Boolean)
                      .join('\n')}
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
