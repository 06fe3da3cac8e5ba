import { fullName } from '@deskhand/core';
import type { CandidateRow } from '../../db/tables/records';
import type { WriteTx } from '../../db/writeTx';

const legalForm = / (ltd|limited|plc|llp|llc|inc|corp|gmbh|ag|bv|sa)$/;

function plainWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’.]/g, '');
  return plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Equal for one name at one employer, whatever the case, accents, order of names or "Ltd". */
export function nameKeyOf(candidate: CandidateRow): string | undefined {
  const employer = plainWords(candidate.employer ?? '').join(' ');
  if (!employer || candidate.deletedAt) {
    return undefined;
  }
  const name = plainWords(fullName(candidate)).sort().join(' ');
  return `${name}/${employer.replace(legalForm, '')}`;
}

export async function saveNameKey(
  tx: WriteTx,
  candidate: CandidateRow,
  before: CandidateRow | undefined,
): Promise<void> {
  const key = nameKeyOf(candidate);
  const earlier = before && nameKeyOf(before);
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
