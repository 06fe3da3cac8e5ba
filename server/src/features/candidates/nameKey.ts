import { cleanText, fullName, getCompanyKey } from '@deskhand/core';
import type { CandidateRow } from '../../db/tables/records';
import type { WriteTx } from '../../db/writeTx';

function listNormalizedWords(text: string): string[] {
  return (
    cleanText(text)
      .replace(/['.]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

/** Equal for one name at one employer, whatever the case, accents, order of names or "Ltd". */
export function getNameKey(candidate: CandidateRow): string | undefined {
  const employer = candidate.employer ?? '';
  if (listNormalizedWords(employer).length === 0 || candidate.deletedAt) {
    return undefined;
  }
  const name = listNormalizedWords(fullName(candidate)).sort().join(' ');
  return `${name}/${getCompanyKey(employer)}`;
}

export async function saveNameKey(
  tx: WriteTx,
  candidate: CandidateRow,
  before: CandidateRow | undefined,
): Promise<void> {
  const key = getNameKey(candidate);
  const earlier = before && getNameKey(before);
  if (key === earlier) {
    return;
  }
  if (earlier) {
    await tx.remove('nameKeys', candidate.id);
  }
  if (key) {
    await tx.insert('nameKeys', { id: candidate.id, key });
  }
}
