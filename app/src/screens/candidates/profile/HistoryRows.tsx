import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components';
import { joinDetails } from '../../../format';
import {
  namesOf,
  showPeriod,
  type HistoryEntry,
} from '../../../format/history';

type Props = { entries: HistoryEntry[] };

const shownAtFirst = 3;

export const HistoryRows = ({ entries }: Props): ReactElement => {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && entries.length > shownAtFirst + 1;
  return (
    <RowGroup>
      {(folded ? entries.slice(0, shownAtFirst) : entries).map(
        (entry, index) => {
          const [title, ...details] = [
            ...namesOf(entry),
            showPeriod(entry),
          ].filter(Boolean);
          return (
            <Row
              key={index}
              icon={'employer' in entry ? 'domain' : 'school-outline'}
              hue={entry.end === 'present' ? 'brand' : 'slate'}
              title={title}
              subtitle={joinDetails(...details)}
            />
          );
        },
      )}
      {folded && (
        <Row
          title={t('candidates.history.showAll', { count: entries.length })}
          titleColor="brandInk"
          onPress={() => setUnfolded(true)}
        />
      )}
    </RowGroup>
  );
};
