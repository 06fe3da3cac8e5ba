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
    /^(#?n\/a|n\.a\.|-?none-?|\(blank\)|unknown|tb[acd]|not (given|provided|known|available)|no (e-?mail|phone|number)|[-–—?.]+|0[0 ./-]*)$/i.test(
      text,
    ) || /^(NULL|null|NaN|\\N)$/.test(text)
  );
}

export function isDate(text: string): boolean {
  return /^(\d\d?([./-])\d\d?\2\d{2,4}|\d{4}([./-])\d\d?\3\d\d?)([ T]|$)/.test(
    text,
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
  return !isDate(text) && /^[+(]{0,2}(\d[\s()./-]{0,3}){9,15}$/.test(text)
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
  // As Python and PostgreSQL print a list.
  if (/^(\[(['"].*)?\]|\{.*\})$/.test(text)) {
    return [
      ...text.slice(1, -1).matchAll(/"([^"]*)"|'([^']*)'|[^,\s][^,]*/g),
    ].map(([bare, double, single]) => double ?? single ?? bare);
  }
  const parts = text.split(/[\n\r;|•·]|:::/);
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
