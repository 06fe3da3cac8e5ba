const maxReferences = 20;

/** Keeps the first Message-ID of a conversation and the latest ones, which are what mail programs thread by. */
export function truncateReferences(messageIds: string[]): string[] {
  return [
    ...messageIds.slice(0, 1),
    ...messageIds.slice(1).slice(1 - maxReferences),
  ];
}
