import { mergeDetails, type ChoiceField } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, ScrollBody, Text } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectAgency } from '../../../redux/selectors';
import { listClashes, type Pair } from '../pair';
import { FieldChoice } from './FieldChoice';
import { KeptFromBoth } from './KeptFromBoth';
import { MergedPipelines } from './MergedPipelines';
import { PairHead } from './PairHead';

type Props = {
  pair: Pair;
  /** The fields where the other's value is chosen. */
  take: ChoiceField[];
  onTake: (fields: ChoiceField[]) => void;
};

export const Comparison = ({ pair, take, onTake }: Props): ReactElement => {
  const { t } = useTranslation();
  const { country } = useAppSelector(selectAgency);
  const { survivor, other } = pair;
  const clashes = listClashes(pair);
  const merged = {
    ...survivor,
    ...mergeDetails(survivor, other, take, country),
  };

  function choose(field: ChoiceField, taken: boolean): void {
    const rest = take.filter(each => each !== field);
    onTake(taken ? [...rest, field] : rest);
  }

  return (
    <ScrollBody>
      <PairHead
        pair={pair}
        onChooseAll={
          clashes.length > 1
            ? side => onTake(side === 'other' ? clashes : [])
            : undefined
        }
      />
      {clashes.length > 0 ? (
        <View>
          <Text role="heading" aria-level={2} variant="lead">
            {t('merge.choose')}
          </Text>
          <Text variant="meta" color="inkSoft">
            {t('merge.chooseHint')}
          </Text>
        </View>
      ) : (
        <Banner hue="good" message={t('merge.nothingToChoose')} />
      )}
      {clashes.map(field => (
        <FieldChoice
          key={field}
          field={field}
          pair={pair}
          chosen={take.includes(field) ? 'other' : 'survivor'}
          onChoose={side => choose(field, side === 'other')}
        />
      ))}
      <KeptFromBoth merged={merged} clashes={clashes} />
      <MergedPipelines pair={pair} />
    </ScrollBody>
  );
};
