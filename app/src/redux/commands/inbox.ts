import { describePerson } from '@deskhand/core';
import { i18n } from '../../i18n';
import type { Records } from '../slice/cacheSlice';
import type { CommandRules } from './rule';

const describeAs =
  (action: 'update' | 'link' | 'unlink') =>
  (view: Records, { params }: { params: { id: string } }): string =>
    i18n.t(`inbox.commands.${action}`, {
      subject: view.thread[params.id]?.subject || i18n.t('inbox.noSubject'),
    });

const whenRefused = (): string => i18n.t('inbox.commands.refused');

export const inboxCommands: CommandRules = {
  updateThread: {
    replay(view, { params, body }) {
      Object.assign(view.thread[params.id] ?? {}, body);
    },
    describe: describeAs('update'),
    whenRefused,
  },
  linkThread: {
    replay(view, { params, body: { recordType, recordId } }) {
      const links = view.thread[params.id]?.links;
      const person = view[recordType][recordId];
      if (person && links?.every(link => link.recordId !== recordId)) {
        links.push(describePerson(person));
      }
    },
    describe: describeAs('link'),
    whenRefused,
  },
  unlinkThread: {
    replay(view, { params, body: { recordId } }) {
      const thread = view.thread[params.id];
      if (thread) {
        thread.links = thread.links.filter(link => link.recordId !== recordId);
      }
    },
    describe: describeAs('unlink'),
    whenRefused,
  },
  dismissNewResume: {
    replay(view, { params }) {
      delete view.newResume[params.id];
    },
    describe: () => i18n.t('inbox.commands.dismiss'),
    whenRefused: () => i18n.t('inbox.commands.dismissRefused'),
  },
  restoreNewResume: {
    // The list is only worked through online, where the server's answer is quick.
    replay() {},
    describe: () => i18n.t('inbox.commands.restore'),
    whenRefused: () => i18n.t('inbox.commands.restoreRefused'),
  },
};
