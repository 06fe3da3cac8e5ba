import type { Note } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Inline, LinkButton } from '../../../components';
import { NoteText } from './NoteText';

const opening = { characters: 320, lines: 8 };

/** The start of a note that is long enough to be worth folding. */
function openingOf(body: string): string | undefined {
  const lines = body.split('\n');
  if (
    body.length <= opening.characters * 1.5 &&
    lines.length <= opening.lines * 1.5
  ) {
    return undefined;
  }
  const characters = [...lines.slice(0, opening.lines).join('\n')];
  return `${characters.slice(0, opening.characters).join('').trimEnd()}…`;
}

export const NoteBody = ({
  note: { body, mentions },
}: {
  note: Note;
}): ReactElement => {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const start = openingOf(body);
  return (
    <View>
      <NoteText
        selectable
        body={start && !unfolded ? start : body}
        mentions={mentions}
      />
      {start ? (
        <Inline>
          <LinkButton
            small
            label={t(unfolded ? 'notes.showLess' : 'common.showMore')}
            onPress={() => setUnfolded(!unfolded)}
          />
        </Inline>
      ) : null}
    </View>
  );
};
