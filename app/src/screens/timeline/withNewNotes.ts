import type { Activity, Note } from '@deskhand/core';

function entryFor({
  id,
  agencyId,
  authorId,
  recordType,
  recordId,
  recordName,
  outcome,
  createdAt,
}: Note): Activity {
  return {
    id,
    agencyId,
    memberId: authorId,
    kind: outcome ? 'call_logged' : 'note_added',
    recordType,
    recordId,
    recordName,
    jobId: null,
    jobTitle: null,
    detail: { noteId: id, outcome: outcome ?? undefined },
    at: createdAt,
  };
}

/** Adds the notes written since the timeline was read, so that one shows at once, even offline. */
export function withNewNotes(
  activities: Activity[],
  notes: Note[],
): Activity[] {
  const listed = new Set(activities.map(({ detail }) => detail.noteId));
  const latest = activities[0]?.at ?? '';
  const added = notes
    .filter(
      ({ id, version, createdAt }) =>
        !listed.has(id) && (version === 0 || createdAt > latest),
    )
    .map(entryFor)
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  return [...added, ...activities];
}
