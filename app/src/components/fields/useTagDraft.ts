import { useState } from 'react';

type TagDraft = {
  /** The finished tags, without the one being typed. */
  tags: readonly string[];
  text: string;
  type: (text: string) => void;
  commit: (tag: string) => void;
  remove: (tag: string) => void;
};

const SEPARATOR = /[,;\n]/;

export const hasTag = (tags: readonly string[], tag: string): boolean =>
  tags.some(known => known.toLowerCase() === tag.toLowerCase());

function withTag(tags: readonly string[], text: string): readonly string[] {
  const tag = text.trim();
  return tag === '' || hasTag(tags, tag) ? tags : [...tags, tag];
}

/**
 * The tag being typed is reported as the value's last entry. On a phone a tap
 * on Save does not blur the input, so waiting for a blur would lose it.
 */
export function useTagDraft(
  value: readonly string[],
  onChange: (tags: string[]) => void,
): TagDraft {
  const [draft, setDraft] = useState({ text: '', reported: false });
  const tags =
    draft.reported && value.at(-1) === draft.text.trim()
      ? value.slice(0, -1)
      : value;

  function update(finished: readonly string[], text: string): void {
    const all = withTag(finished, text);
    setDraft({ text, reported: all !== finished });
    if (
      all.length !== value.length ||
      all.some((tag, index) => tag !== value[index])
    ) {
      onChange([...all]);
    }
  }

  return {
    tags,
    text: draft.text,
    type(text) {
      const parts = text.split(SEPARATOR);
      const unfinished = parts.pop() ?? '';
      update(parts.reduce(withTag, tags), unfinished.trimStart());
    },
    commit: tag => update(withTag(tags, tag), ''),
    remove: tag =>
      update(
        tags.filter(known => known !== tag),
        draft.text,
      ),
  };
}
