import type { RouteName } from '@deskhand/core';
import { isUnsent, type Command } from '../slice/outboxSlice';

const uuid = '[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}';
const anyId = new RegExp(uuid, 'g');
const newId = new RegExp(`(?<="id":")${uuid}`, 'g');

/** Every record that a command refers to. */
export function idsNamedBy({ request }: Command): string[] {
  return JSON.stringify(request).match(anyId) ?? [];
}

/** In a body, a field called `id` always names something new. */
export function idsCreatedBy({ request }: Command): string[] {
  return JSON.stringify(request.body ?? {}).match(newId) ?? [];
}

/** These are addressed to a job, but change only its cards. */
const cardRoutes: RouteName[] = [
  'addCandidates',
  'moveApplications',
  'sendShortlist',
  'undoMoves',
];

function subjectOf({ route, request }: Command): string | undefined {
  return cardRoutes.includes(route) ? undefined : request.params?.id;
}

/**
 * The unsent commands that may go now, in order. A refused command holds back later ones for the
 * same record, and any that need a record it was to create; the rest carry on.
 */
export function* sendable(commands: Command[]): Generator<Command> {
  const stuck = new Set<string>();
  const missing = new Set<string>();
  for (const command of commands) {
    const subject = subjectOf(command);
    const waits =
      isUnsent(command) &&
      ((subject && stuck.has(subject)) ||
        (missing.size > 0 && idsNamedBy(command).some(id => missing.has(id))));
    if (waits || command.status === 'refused') {
      idsCreatedBy(command).forEach(id => missing.add(id));
      if (subject) {
        stuck.add(subject);
      }
    } else if (isUnsent(command)) {
      yield command;
    }
  }
}
