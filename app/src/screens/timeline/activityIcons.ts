import type { Activity } from '@deskhand/core';
import type { IconName } from '../../components';
import type { Hue } from '../../theme';

type IconStyle = { icon: IconName; hue: Hue };

const iconsByKind: Record<Activity['kind'], IconStyle> = {
  email_sent: { icon: 'email-fast-outline', hue: 'sky' },
  email_received: { icon: 'email-outline', hue: 'sky' },
  email_skipped: { icon: 'email-off-outline', hue: 'amber' },
  record_created: { icon: 'plus', hue: 'teal' },
  record_updated: { icon: 'pencil-outline', hue: 'slate' },
  record_deleted: { icon: 'trash-can-outline', hue: 'bad' },
  record_restored: { icon: 'delete-restore', hue: 'good' },
  record_merged: { icon: 'call-merge', hue: 'violet' },
  merge_undone: { icon: 'call-split', hue: 'slate' },
  record_erased: { icon: 'delete-forever-outline', hue: 'bad' },
  record_exported: { icon: 'export-variant', hue: 'amber' },
  records_imported: { icon: 'tray-arrow-down', hue: 'teal' },
  import_undone: { icon: 'undo', hue: 'slate' },
  records_exported: { icon: 'export-variant', hue: 'amber' },
  added_to_job: { icon: 'briefcase-plus-outline', hue: 'brand' },
  removed_from_job: { icon: 'briefcase-remove-outline', hue: 'slate' },
  stage_moved: { icon: 'swap-horizontal', hue: 'violet' },
  move_undone: { icon: 'undo', hue: 'slate' },
  move_overtaken: { icon: 'sync-alert', hue: 'amber' },
  sent_to_client: { icon: 'send-outline', hue: 'sky' },
  interview_booked: { icon: 'calendar-plus', hue: 'violet' },
  interview_moved: { icon: 'calendar-clock-outline', hue: 'violet' },
  interview_cancelled: { icon: 'calendar-remove-outline', hue: 'slate' },
  note_added: { icon: 'comment-text-outline', hue: 'teal' },
  call_logged: { icon: 'phone-outline', hue: 'good' },
  resume_added: { icon: 'file-document-outline', hue: 'slate' },
  job_status_changed: { icon: 'flag-outline', hue: 'pink' },
};

/** A newer server can log kinds that this app has never heard of; they read as plain edits. */
export function getKnownKind({ kind }: Activity): Activity['kind'] {
  return kind in iconsByKind ? kind : 'record_updated';
}

export function getActivityIcon(activity: Activity): IconStyle {
  return iconsByKind[getKnownKind(activity)];
}
