import {
  columnTargets,
  type ColumnTarget,
  type SheetPreview,
  type SheetType,
} from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionSheet, Pill, Row, RowGroup, Text } from '../../../components';
import { joinDetails } from '../../../format';
import type { Hue } from '../../../theme';

type Props = Pick<SheetPreview, 'columns' | 'mapping'> & {
  type: SheetType;
  onChange: (mapping: ColumnTarget[]) => void;
};

const hues: Partial<Record<ColumnTarget, Hue>> = {
  note: 'teal',
  skip: 'slate',
};

export const ColumnRows = ({
  type,
  columns,
  mapping,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState({ index: 0, open: false });
  const filled = columns
    .map((column, index) => ({
      ...column,
      index,
      target: mapping[index] ?? 'note',
    }))
    .filter(column => column.examples.length > 0);
  const emptyCount = columns.length - filled.length;

  return (
    <>
      <RowGroup>
        {filled.map(({ index, heading, examples, target }) => (
          <Row
            key={index}
            title={heading}
            subtitle={joinDetails(...examples)}
            numberOfLines={1}
            chevron
            pill={
              <View style={styles.target}>
                <Pill
                  hue={hues[target] ?? 'brand'}
                  label={t(`imports.targets.${target}`)}
                />
              </View>
            }
            onPress={() => setChosen({ index, open: true })}
          />
        ))}
      </RowGroup>
      {emptyCount > 0 && (
        <Text variant="meta" color="inkSoft">
          {t('imports.review.emptyColumns', { count: emptyCount })}
        </Text>
      )}
      <OptionSheet<ColumnTarget>
        visible={chosen.open}
        onClose={() => setChosen({ ...chosen, open: false })}
        title={columns[chosen.index]?.heading ?? ''}
        subtitle={t('imports.review.chooseTarget')}
        options={columnTargets[type].map(value => ({
          value,
          label: t(`imports.targets.${value}`),
        }))}
        value={mapping[chosen.index]}
        onChange={target =>
          onChange(
            mapping.map((held, index) =>
              index === chosen.index ? target : held,
            ),
          )
        }
      />
    </>
  );
};

const styles = StyleSheet.create({ target: { maxWidth: '45%' } });
