import type { Hue } from '../../theme';

const AVATAR_HUES = ['sky', 'teal', 'violet', 'pink'] as const;
const FIRST_LETTER = /[\p{L}\p{N}]/u;

export function initialsOf(name: string): string {
  const [first = '?', ...others] = name
    .split(/\s+/)
    .flatMap(word => word.match(FIRST_LETTER) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** The same name gets the same hue on every screen and device. */
export function hueOfName(name: string): Hue {
  const sum = [...name].reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  return AVATAR_HUES[sum % AVATAR_HUES.length] ?? 'sky';
}
