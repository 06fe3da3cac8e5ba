import { markMatches, type SearchQuery, type SearchRow } from '@deskhand/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Inline,
  Tag,
  useNarrowWindow,
  useWideWindow,
} from '../../../components';

type Props = { row: SearchRow; query: SearchQuery };

const MOST_TAGS = 4;
/** Approximate character count that fits on one line of tags. */
const CHARACTERS_PER_LINE = { narrow: 16, regular: 26 };

/** The skills and tags that matched, then as many other skills as fit beside them. */
export const SkillTags = ({ row, query }: Props): ReactElement | null => {
  const isNarrowWindow = useNarrowWindow();
  const isInListPane = useWideWindow();
  const maxLength =
    CHARACTERS_PER_LINE[isNarrowWindow || isInListPane ? 'narrow' : 'regular'];
  const listMatches = (field: 'skills' | 'tags'): string[] =>
    row[field].filter(label =>
      markMatches(query, field, label).some(part => part.marked),
    );
  const matched = [...listMatches('skills'), ...listMatches('tags')];
  const shown = [...new Set([...matched, ...row.skills])]
    .slice(0, MOST_TAGS)
    .filter(
      (label, index, labels) =>
        index === 0 ||
        matched.includes(label) ||
        labels.slice(0, index + 1).join('').length <= maxLength,
    );

  return shown.length === 0 ? null : (
    <View style={styles.tags}>
      <Inline>
        {shown.map(label => (
          <Tag
            key={label}
            label={label}
            highlighted={matched.includes(label)}
          />
        ))}
      </Inline>
    </View>
  );
};

const styles = StyleSheet.create({ tags: { marginTop: 6 } });
