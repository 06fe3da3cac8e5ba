/** A cell's text, without what spreadsheets wrap around it to keep it as text or make it a link. */
export function cleanCell(typed: string): string {
  const text = typed
    .replace(/^ "(.*)"$/s, '$1')
    .replace(/[\0\u200b\u200e\u202a-\u202e\ufeff]/g, '')
    .trim();
  if (text.startsWith('=')) {
    const [, quoted, link] =
      /^=(?:"(.*)"|HYPERLINK\("(?:mailto:|tel:)?([^"]*)".*\))$/is.exec(text) ??
      [];
    return quoted ?? link ?? text;
  }
  return (/^'+[=+\-@]/.test(text) ? text.slice(1) : text).normalize();
}

/** What people and databases write where they have nothing. */
export function isPlaceholder(text: string): boolean {
  return (
    /^(#?n\/a|n\.a\.|none|unknown|tb[acd]|not (given|provided|known|available)|[-–—?.]+)$/i.test(
      text,
    ) || /^(NULL|null|NaN|\\N)$/.test(text)
  );
}

export function kindOfValue(
  text: string,
): 'email' | 'phone' | 'link' | undefined {
  if (/^(https?:\/\/|www\.|linkedin\.com\/)/i.test(text)) {
    return 'link';
  }
  if (/[^\s@]@[\p{L}\p{N}-]+\.[\p{L}\p{N}]/u.test(text)) {
    return 'email';
  }
  const isDate = /^\d{1,4}([./-])\d\d?\1\d{1,4}( |$)/.test(text);
  return !isDate && /^[+(]{0,2}(\d[\s()./-]{0,3}){9,15}$/.test(text)
    ? 'phone'
    : undefined;
}

export function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Commas divide a list only if nothing stronger does, and never inside brackets. */
export function splitList(text: string): string[] {
  const listed = text.startsWith('[') && readJson(text);
  if (Array.isArray(listed) && listed.every(item => typeof item === 'string')) {
    return listed;
  }
  const parts = text.split(/[\n\r;|•]|:::/);
  const items =
    parts.length > 1 ? parts : (text.match(/(\([^()]*\)|[^,])+/g) ?? []);
  return items
    .map(item => item.trim().replace(/^[-*] /, ''))
    .filter(item => item && !isPlaceholder(item));
}

/** The reverse of `splitList`. A list that it would divide differently is written as JSON. */
export function joinList(items: string[]): string {
  const text = items.join('; ');
  const exact = JSON.stringify(items);
  return JSON.stringify(splitList(text)) === exact ? text : exact;
}
