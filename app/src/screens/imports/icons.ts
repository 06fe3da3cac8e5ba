import type { Import, SearchType } from '@deskhand/core';
import type { IconName } from '../../components';
import type { Hue } from '../../theme';

type IconStyle = { icon: IconName; hue: Hue };

export const typeIcons: Record<Import['type'] | SearchType, IconStyle> = {
  candidates: { icon: 'account-multiple-outline', hue: 'brand' },
  resumes: { icon: 'file-document-multiple-outline', hue: 'sky' },
  contacts: { icon: 'card-account-phone-outline', hue: 'teal' },
  clients: { icon: 'domain', hue: 'violet' },
  jobs: { icon: 'briefcase-outline', hue: 'pink' },
};

export const statusIcons: Record<Import['status'], IconStyle> = {
  draft: { icon: 'clock-outline', hue: 'slate' },
  running: { icon: 'tray-arrow-down', hue: 'brand' },
  done: { icon: 'check', hue: 'good' },
  failed: { icon: 'alert-circle-outline', hue: 'bad' },
  undoing: { icon: 'undo', hue: 'amber' },
  undone: { icon: 'undo', hue: 'slate' },
};
