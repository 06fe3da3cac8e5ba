// Path separators, what would end a multipart header, and the invisible marks
// that can disguise an extension.
const unsafeCharacters = /[/\\:*?"<>|\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;

// With an extension, this fits a file system's 255 bytes in any script.
const maxStemCharacters = 60;

export function safeFileName(name: string): string {
  const cleaned = name.replace(unsafeCharacters, '_').trim();
  const extension = cleaned.match(/\.[a-z\d]{1,10}$/i)?.[0] ?? '';
  const stem = cleaned
    .slice(0, cleaned.length - extension.length)
    .replace(/^[.\s]+/, '');
  const shortStem = Array.from(stem).slice(0, maxStemCharacters).join('');
  return (shortStem || 'file') + extension;
}
