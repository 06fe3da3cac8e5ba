type CardKey = { jobId: string; candidateId: string };

const serializeKey = ({ jobId, candidateId }: CardKey): string =>
  jobId + candidateId;

/** Indexes `items` by job and candidate, and returns a constant-time lookup function. */
export function indexByCard<Item extends CardKey>(
  items: Item[],
): (card: CardKey) => Item[] {
  const emptyGroup: Item[] = [];
  const groups: Record<string, Item[]> = {};
  for (const item of items) {
    (groups[serializeKey(item)] ??= []).push(item);
  }
  return card => groups[serializeKey(card)] ?? emptyGroup;
}
