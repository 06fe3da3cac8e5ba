import { i18n } from '../../i18n';
import type { CommandRules } from './rule';

export const searchCommands: CommandRules = {
  saveSearch: {
    replay(view, { body: { id = '', ...fields }, agency }) {
      view.savedSearch[id] ??= {
        ...fields,
        entity: 'savedSearch',
        id,
        agencyId: agency.id,
        version: 0,
      };
    },
    describe: (_view, { body: { name } }) =>
      i18n.t('search.saved.saving', { name }),
    whenRefused: (_view, { body: { name } }) =>
      i18n.t('search.saved.notSaved', { name }),
  },
  deleteSavedSearch: {
    replay(view, { params }) {
      delete view.savedSearch[params.id];
    },
    describe: () => i18n.t('search.saved.deleting'),
    whenRefused: () => i18n.t('search.saved.notDeleted'),
  },
};
