import type { Member } from '@deskhand/core';
import { useState, type ComponentProps } from 'react';
import type { TextInputProps } from 'react-native';
import { useAppSelector } from '../../hooks';
import { selectMe, selectTeam } from '../../redux/selectors';
import type { MentionChoices } from './components/MentionChoices';
import {
  completeMention,
  findTyped,
  mentionBeingTyped,
  type TypedMention,
} from './mentionText';
import type { NoteDraft } from './useNoteDraft';

type MentionTyping = {
  input: Pick<
    TextInputProps,
    'onChangeText' | 'selection' | 'onSelectionChange'
  >;
  /** Set while what follows an @ could be a teammate's name. */
  choices: ComponentProps<typeof MentionChoices> | undefined;
};

export function useMentionTyping({ values, change }: NoteDraft): MentionTyping {
  const me = useAppSelector(selectMe);
  const team = useAppSelector(selectTeam);
  const [last, setLast] = useState<{ body: string; mention?: TypedMention }>();
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  function choicesFor(mention: TypedMention): MentionTyping['choices'] {
    const { typed } = mention;
    const members = team.filter(
      ({ id, name }) => id !== me.id && findTyped(name, typed) !== undefined,
    );
    const onPick = ({ id, name }: Member): void => {
      const { body, caret } = completeMention(values.body, mention, name);
      change({ body, mentions: [...values.mentions, id] });
      setSelection({ start: caret, end: caret });
    };
    return members.length > 0 ? { members, typed, onPick } : undefined;
  }
  const choices =
    last?.mention && last.body === values.body
      ? choicesFor(last.mention)
      : undefined;

  function onChangeText(body: string): void {
    const mention = mentionBeingTyped(values.body, body);
    const first = choices?.members[0];
    // Return takes the highlighted choice.
    if (first && mention?.typed === `${choices.typed}\n`) {
      choices.onPick(first);
      return;
    }
    setSelection(undefined);
    setLast({ body, mention });
    change({ body });
  }

  return {
    choices,
    input: {
      onChangeText,
      selection,
      onSelectionChange: () => setSelection(undefined),
    },
  };
}
