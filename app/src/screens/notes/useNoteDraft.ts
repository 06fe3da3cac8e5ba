import type { Note } from '@deskhand/core';
import { useAppSelector, useDraft } from '../../hooks';
import { selectTeam } from '../../redux/selectors';
import type { RootState } from '../../redux/store';
import { mentionsIn } from './mentionText';

type Values = Pick<Note, 'body' | 'mentions' | 'dueOn' | 'assigneeId'>;

export type NoteDraft = {
  values: Values;
  touched: boolean;
  change(changes: Partial<Values>): void;
  discard(): void;
  /** Hands the note to `queue`, and keeps the draft unless that gives a command's key. */
  save(
    queue: (values: Values) => Promise<string | undefined>,
  ): Promise<boolean>;
};

const blank: Values = { body: '', mentions: [], dueOn: null, assigneeId: null };

const draftPrefixes = ['note ', 'call '] as const;
type DraftName = `${(typeof draftPrefixes)[number]}${string}`;

/** Counts the unsaved notes, note edits and call logs that contain text. */
export const selectNoteDraftCount = ({ outbox }: RootState): number =>
  Object.entries(outbox.drafts).filter(
    ([name, draft]) =>
      draftPrefixes.some(prefix => name.startsWith(prefix)) &&
      (draft as Partial<Values>).body?.trim(),
  ).length;

/** A note being written, which survives leaving the screen and restarting the app. */
export function useNoteDraft(
  name: DraftName,
  initial: Values = blank,
): NoteDraft {
  const team = useAppSelector(selectTeam);
  const [typed, setTyped] = useDraft<Partial<Values>>(name);
  const values = { ...initial, ...typed };

  return {
    values,
    touched: typed !== undefined,
    change: changes => setTyped({ ...typed, ...changes }),
    discard: () => setTyped(undefined),
    async save(queue) {
      // Emptied first, so that a second tap has nothing to send.
      setTyped(undefined);
      const key = await queue({
        ...values,
        mentions: mentionsIn(values.body, team, values.mentions),
      });
      if (!key) {
        setTyped(typed);
      }
      return Boolean(key);
    },
  };
}
