/** Takes an address as people type or paste it: without https://, or copied from the browser app. */
export function readServerAddress(typed: string): string | undefined {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?([\w.-]+(?::\d+)?)(?:[/?#].*)?$/i.exec(typed.trim()) ?? [];
  return host && (scheme + host).toLowerCase();
}
