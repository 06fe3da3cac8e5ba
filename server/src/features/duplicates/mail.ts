import type { Rows } from '../../db/tables';
import type { CandidateRow } from '../../db/tables/records';
import type { WriteTx } from '../../db/writeTx';
import { addLink, removeLink } from '../inbox/links';
import { getEmail, refreshThreadsOf } from '../inbox/threads';
import { addressesOf } from '../records/addresses';

type MergedMail = Rows['merges']['mail'];

function linkTo(
  tx: WriteTx,
  email: Rows['emails'],
  recordId: string,
  asMain: boolean,
): Promise<unknown> {
  const how = asMain ? 'chosen' : 'matched';
  return addLink(tx, email, { recordType: 'candidate', recordId }, how);
}

export async function mergeMail(
  tx: WriteTx,
  survivorId: string,
  otherId: string,
): Promise<MergedMail> {
  const own = await tx.list('emailLinks', { recordId: survivorId });
  const links = await tx.list('emailLinks', { recordId: otherId });
  const mainlyOther: string[] = [];
  for (const link of links) {
    const email = await getEmail(tx, link.emailId);
    const isMain = email.linkedRecordId === otherId;
    await linkTo(tx, email, survivorId, isMain);
    await removeLink(tx, link);
    if (isMain) {
      mainlyOther.push(email.id);
    }
  }
  await refreshThreadsOf(tx, links);
  return {
    survivor: own.map(link => link.emailId),
    other: links.map(link => link.emailId),
    mainlyOther,
  };
}

/** The other gets back their mail, and what has since passed through an address that is theirs alone. */
export async function splitMail(
  tx: WriteTx,
  survivor: CandidateRow,
  other: CandidateRow,
  before: MergedMail,
): Promise<void> {
  const isWith = (person: CandidateRow, email: Rows['emails']): boolean =>
    addressesOf(tx, person).some(
      address => address === email.from || email.to.includes(address),
    );
  const survivors = new Set(before.survivor);
  const others = new Set(before.other);
  const mainlyOthers = new Set(before.mainlyOther);
  const links = await tx.list('emailLinks', { recordId: survivor.id });
  for (const link of links) {
    const email = await getEmail(tx, link.emailId);
    if (survivors.has(email.id)) {
      if (others.has(email.id)) {
        await linkTo(tx, email, other.id, mainlyOthers.has(email.id));
      }
    } else if (
      others.has(email.id) ||
      (isWith(other, email) && !isWith(survivor, email))
    ) {
      await linkTo(tx, email, other.id, email.linkedRecordId === survivor.id);
      await removeLink(tx, link);
    }
  }
  await refreshThreadsOf(tx, links);
}
