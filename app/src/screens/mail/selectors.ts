import type { Bounce, Candidate, Contact, EmailMessage } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { idsCreatedBy } from '../../redux/commands/order';
import { selectRecords } from '../../redux/selectors';
import type { Command } from '../../redux/slice/outboxSlice';
import type { RootState } from '../../redux/store';

type Person = Candidate | Contact;

const selectPeople = createSelector(
  [
    (state: RootState) => selectRecords(state).candidate,
    (state: RootState) => selectRecords(state).contact,
  ],
  (candidates, contacts): Person[] => [
    ...Object.values(candidates),
    ...Object.values(contacts),
  ],
);

function hasAddress(person: Person, address: string): boolean {
  const others = person.entity === 'candidate' ? person.otherEmails : [];
  return [person.email, ...others].some(
    own => own?.toLowerCase() === address.toLowerCase(),
  );
}

/** Finds whom an address stands for on this device. Of two who share it, only the one who is `meantId`. */
export const selectPersonFinder: (
  state: RootState,
) => (address: string, meantId?: string) => Person | undefined = createSelector(
  [selectPeople],
  people => (address: string, meantId?: string) => {
    const holders = people.filter(person => hasAddress(person, address));
    return holders.length > 1
      ? holders.find(({ id }) => id === meantId)
      : holders[0];
  },
);

export function selectObjector(
  state: RootState,
  address: string,
): Person | undefined {
  return selectPeople(state).find(
    person =>
      person.entity === 'candidate' &&
      person.doNotContact &&
      hasAddress(person, address),
  );
}

export function selectBounce(
  state: RootState,
  address: string,
): Bounce | undefined {
  return Object.values(selectRecords(state).bounce).find(
    bounce => bounce.address === address.toLowerCase(),
  );
}

/** The command of a message that has not left this device. */
export function findSendCommand(
  commands: Command[],
  emailId: string,
): Command | undefined {
  return commands.find(command => idsCreatedBy(command).includes(emailId));
}

/** Queued and failed mail, latest first. What the server refused to take counts as failed. */
export const selectUnsentEmails: (state: RootState) => EmailMessage[] =
  createSelector(
    [
      (state: RootState) => selectRecords(state).email,
      (state: RootState) => state.outbox.commands,
    ],
    (emails, commands) =>
      Object.values(emails)
        .filter(({ status }) => status === 'queued' || status === 'failed')
        .map((email): EmailMessage => {
          const { status, problem } = findSendCommand(commands, email.id) ?? {};
          return status === 'refused'
            ? { ...email, status: 'failed', failure: problem?.message ?? null }
            : email;
        })
        .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
  );

export const selectFailedEmails: (state: RootState) => EmailMessage[] =
  createSelector([selectUnsentEmails], emails =>
    emails.filter(({ status }) => status === 'failed'),
  );
